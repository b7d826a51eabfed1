/**
 * Imitates the 200% system text size, which a browser lacks: text doubles, and
 * titles grow by 40%. Icons and tab bar labels do not scale on a phone either.
 */
export function enlargeText(page) {
  return page.evaluate(() => {
    const tabBar = document.querySelector('[role=tab][aria-label=Home]');
    const elements = [
      ...document.querySelectorAll(
        '#root :is([dir=auto], span, input, textarea)'
      ),
    ].filter(element => !tabBar?.parentElement.contains(element));
    const rules = elements.map((element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const isFixed =
        fontFamily.includes('ionicons') ||
        element.closest('[data-testid=fixed-size-text]');
      element.dataset.textIndex = index;
      if (isFixed) return '';
      const scale = parseFloat(fontSize) >= 22 ? 1.4 : 2;
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
    const style = document.createElement('style');
    style.id = 'large-text';
    style.textContent = rules.join('\n');
    document.head.append(style);
  });
}

export function restoreTextSize(page) {
  return page.evaluate(() => document.getElementById('large-text')?.remove());
}
