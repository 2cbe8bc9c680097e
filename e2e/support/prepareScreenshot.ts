import type { Page } from '@playwright/test';

const MAX_SCREENSHOT_HEIGHT = 5000;

/** Emulates the phone's text size setting. Runs in the page. */
function scaleText(textScale: number) {
  const texts = [
    ...document.querySelectorAll<HTMLElement>('main [dir], main [dir] span, main input, main textarea'),
  ].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of texts) {
    if (!fontFamily.includes('Manrope') || element.closest('[data-testid$="widget-preview"]')) continue;
    // The app limits its `display` and `micro` variants with `maxFontSizeMultiplier`, which a browser ignores.
    const isLimited = parseFloat(fontSize) >= 36 || parseFloat(fontSize) <= 11;
    const scale = isLimited ? Math.min(textScale, 1.15) : textScale;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Returns the height that the visible scroll view hides, or 0 behind a dialog. Runs in the page. */
function measureOverflowHeight() {
  if (document.querySelector('[role=dialog], [role=alertdialog]')) return 0;
  const scrollViews = [...document.querySelectorAll('main div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Applies `textScale` and extends the viewport to the screen's full height. A very long list is not extended. */
export async function prepareScreenshot(page: Page, textScale: number) {
  if (textScale !== 1) await page.evaluate(scaleText, textScale);

  const { width, height } = page.viewportSize();
  const fullHeight = height + (await page.evaluate(measureOverflowHeight));
  if (fullHeight <= MAX_SCREENSHOT_HEIGHT) await page.setViewportSize({ width, height: fullHeight });
}
