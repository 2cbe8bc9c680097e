import type { Page } from '@playwright/test';

const RENDER_DURATION_MS = 300;

/** Runs in the page. */
function setFontScale(textScale: number) {
  document.documentElement.dataset.fontScale = String(textScale);
  window.visualViewport.dispatchEvent(new Event('resize'));
}

/** Runs in the page. */
function scaleMountedText(textScale: number) {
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

/** Emulates the phone's text size setting for the text that is mounted now. */
export async function scaleText(page: Page, textScale: number) {
  await page.evaluate(setFontScale, textScale);
  await page.waitForTimeout(RENDER_DURATION_MS);
  await page.evaluate(scaleMountedText, textScale);
}
