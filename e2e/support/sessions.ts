export async function openSession(app, pathTitle, order) {
  await app.pressTab('Paths');
  await app.pressButton(new RegExp(pathTitle));
  await app.pressButton(new RegExp(`^Session ${order}:`));
}

export async function advanceSteps(app, stepCount) {
  for (let count = 0; count < stepCount; count += 1) {
    await app.pressButton('Continue');
  }
}
