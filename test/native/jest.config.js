module.exports = {
  displayName: 'native',
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  // Covers `expo export` with a cold cache on two cores.
  testTimeout: 900_000,
};
