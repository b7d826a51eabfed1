import { checkAccessibility } from './accessibility';
import { enlargeText, restoreTextSize } from './largeText';

const NOTCH_INSETS = { top: 44, bottom: 22 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };

const DEVICES = {
  phone: { width: 390, height: 844, insets: NOTCH_INSETS },
  small: { width: 320, height: 568, insets: STATUS_BAR_INSETS },
  tablet: { width: 820, height: 1180, insets: STATUS_BAR_INSETS },
  // Just small enough for useIsCompact and useIsShortScreen, which large text sets on a phone.
  'large-text': { width: 349, height: 739, insets: NOTCH_INSETS },
};

const QUIET_PERIOD_MS = 250;
const MAX_SETTLE_MS = 2_500;

const selectedDeviceNames =
  process.env.SCREENSHOT_DEVICES?.split(',') ?? Object.keys(DEVICES);
const protocolSessions = new WeakMap();

/** Waits until the DOM stops changing, or for `MAX_SETTLE_MS` under a looping animation. */
function waitForStableDom(page) {
  return page.evaluate(
    ([quietPeriodMs, maxSettleMs]) =>
      new Promise(resolve => {
        let timeout = setTimeout(finishWaiting, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timeout);
          timeout = setTimeout(finishWaiting, quietPeriodMs);
        });
        function finishWaiting() {
          observer.disconnect();
          resolve();
        }
        observer.observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        setTimeout(finishWaiting, maxSettleMs);
      }),
    [QUIET_PERIOD_MS, MAX_SETTLE_MS]
  );
}

async function emulateDevice(page, deviceName) {
  const { width, height, insets } = DEVICES[deviceName];
  if (!protocolSessions.has(page)) {
    protocolSessions.set(page, await page.context().newCDPSession(page));
  }
  await restoreTextSize(page);
  await protocolSessions
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await waitForStableDom(page);
  if (deviceName === 'large-text') await enlargeText(page);
}

async function scrollToTarget(page, scrollTarget) {
  await scrollTarget.evaluate(element => element.scrollIntoView());
  // Scrolling can cause a render. If it reads the colour scheme during a theme
  // switch, Chromium drops the change event and the app keeps the old theme.
  await waitForStableDom(page);
}

/**
 * Saves the current state to `screenshots/<device>/<name>-<theme>.png` and checks
 * it with axe. `scrollTarget` is a locator to bring to the top at each size.
 */
export async function captureState(
  page,
  name,
  { isMainScreen = false, scrollTarget = undefined } = {}
) {
  for (const deviceName of selectedDeviceNames) {
    if (deviceName === 'tablet' && !isMainScreen) continue;
    await emulateDevice(page, deviceName);
    if (scrollTarget) await scrollToTarget(page, scrollTarget);
    const themes = deviceName === 'large-text' ? ['light'] : ['dark', 'light'];
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme });
      await waitForStableDom(page);
      const path = `screenshots/${deviceName}/${name}-${colorScheme}.png`;
      await page.screenshot({ path });
      if (deviceName === 'phone') await checkAccessibility(page, path);
    }
  }
  await emulateDevice(page, 'phone');
}
