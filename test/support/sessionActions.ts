import { buildSessionDraft } from './builders';
import { renderApp } from './renderApp';
import { advanceTime } from './settleApp';
import { pressButton, pressTab } from './userActions';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Presses a button inside `DoubleTapGuard`, once it accepts touches. */
export async function pressGuardedButton(name) {
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressButton(name);
}

export async function advanceSteps(stepCount) {
  for (let count = 0; count < stepCount; count += 1) {
    await pressGuardedButton('Continue');
  }
}

export async function openAngerPath() {
  await pressTab('Paths');
  await pressButton(/Anger and emotion/);
}

/** Renders the app in the player, at `stepIndex` of session `order` of the anger path. */
export async function renderPlayer({
  order,
  stepIndex,
  answers = {},
  sessionCompletions = [],
}) {
  const draft = buildSessionDraft({
    sessionId: `anger-${order}`,
    stepIndex,
    answers,
  });
  const app = await renderApp({
    records: { sessionDrafts: [draft], sessionCompletions },
    settings: { activePathId: 'anger' },
  });
  await openAngerPath();
  await pressButton(new RegExp(`^Session ${order}:`));
  return app;
}
