const ITEM_COUNT = 24;

/** Rates the statements from `firstPosition` to `lastPosition`, which count from 1. */
export async function rateStatements(app, label, firstPosition, lastPosition) {
  for (let position = firstPosition; position <= lastPosition; position += 1) {
    await app.findText(`${position} of ${ITEM_COUNT}`).waitFor();
    await app.findControl('radio', label).click();
  }
}
