import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Soft-fails the test for each serious or critical axe violation on `page`. */
export async function checkAccessibility(page, stateName) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run(
      // Screens behind the focused one stay in the DOM; on a phone they are detached.
      { exclude: ['[aria-hidden=true]'] },
      { resultTypes: ['violations'] }
    )
  );
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`)
    );
  expect.soft(descriptions, `axe violations in ${stateName}`).toEqual([]);
}
