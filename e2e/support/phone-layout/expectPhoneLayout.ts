import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import once from 'lodash/once';

import { expect } from '../app';

const buildPageScript = once(() => {
  const entryPoints = [require.resolve('./listLayoutDifferences')];
  const { outputFiles } = buildSync({
    entryPoints,
    bundle: true,
    write: false,
    globalName: 'phoneLayout',
    logLevel: 'error',
  });
  return `${outputFiles[0].text}; phoneLayout.listLayoutDifferences()`;
});

/** Fails where a phone's layout engine would size or position an element differently from the browser. */
export async function expectPhoneLayout(page: Page) {
  expect.soft(await page.evaluate(buildPageScript())).toEqual([]);
}
