import { findDifference, getDistortion } from '../../src/content/distortions';
import { PRACTICE_ITEMS } from '../../src/content/practiceCatalogue';
import { DISTORTION_IDS } from '../../src/domain/distortion';

/** Returns the labels of the random question on screen. `incorrect` is a look-alike if one is offered. */
export async function readOptionLabels(page) {
  const options = page.getByRole('radiogroup', { name: /Which fits/ });
  await options.getByRole('radio', { disabled: false }).first().waitFor();
  const questionText = await options.locator('..').textContent();
  const { correctAnswerId } = PRACTICE_ITEMS.find(item =>
    questionText.startsWith(item.situation)
  );
  const labels = await options
    .getByRole('radio')
    .evaluateAll(radios => radios.map(radio => radio.ariaLabel));
  const correct =
    correctAnswerId === 'undistorted'
      ? 'It’s a fair thought'
      : getDistortion(correctAnswerId).name;
  const lookAlikes = DISTORTION_IDS.filter(id =>
    findDifference(correctAnswerId, id)
  ).map(id => getDistortion(id).name);
  const incorrect =
    labels.find(label => lookAlikes.includes(label)) ??
    labels.find(label => label !== correct);
  return { correct, incorrect };
}

export function pressNext(app) {
  return app.pressButton(/^(Next thought|See how you did)$/);
}

/** Answers five questions, the first `missCount` of them incorrectly. */
export async function completeRound(app, page, missCount) {
  for (let index = 0; index < 5; index += 1) {
    const { correct, incorrect } = await readOptionLabels(page);
    const label = index < missCount ? incorrect : correct;
    await app.findControl('radio', label).click();
    await pressNext(app);
  }
}
