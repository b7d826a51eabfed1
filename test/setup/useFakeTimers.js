require('react-native-reanimated').setUpTests();

beforeEach(() => {
  jest.useFakeTimers();
});
