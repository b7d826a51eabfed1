/**
 * Returns the milliseconds from the first click or input event of `action` to the
 * frame that shows text matching `pattern`. It is measured inside the page.
 */
export async function measureUntilText(page, pattern, action) {
  await page.evaluate(textPattern => {
    // An earlier match would end the measurement at the first mutation.
    if (textPattern.test(document.body.textContent)) {
      throw new Error(`Pattern ${textPattern} matches before the action`);
    }
    window.measurement = new Promise(resolve => {
      let startMs;
      for (const eventName of ['click', 'input']) {
        addEventListener(
          eventName,
          event => (startMs ??= event.timeStamp),
          true
        );
      }
      const observer = new MutationObserver(() => {
        if (!textPattern.test(document.body.textContent)) return;
        observer.disconnect();
        requestAnimationFrame(() =>
          setTimeout(() => resolve(performance.now() - startMs))
        );
      });
      observer.observe(document.body, {
        childList: true,
        characterData: true,
        subtree: true,
      });
    });
  }, pattern);
  await action();
  return Math.round(await page.evaluate(() => window.measurement));
}

export async function throttleCpu(page, rate) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate });
}
