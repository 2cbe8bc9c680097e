import type { Page } from '@playwright/test';

import { NEW_YORK } from '../../dev/sample-data/locations';
import { expect, openApp, test } from '../support/app';

// Expected times are from astronomy-engine, in the zone of the location.

test.use({ timezoneId: NEW_YORK.timeZone });

test.beforeEach(async ({ page }) => {
  await openApp(page, {
    route: '/golden-hour',
    scenario: 'offline',
    position: NEW_YORK,
    now: '2027-01-15T20:00:00-05:00',
  });
});

async function chooseCoordinates(page: Page, coordinatesText: string) {
  await page.getByRole('button', { name: 'Search a place' }).click();
  await page.getByLabel('Place name or coordinates').fill(coordinatesText);
  await page.getByRole('button', { name: /Use this location/ }).click();
}

async function advanceMonths(page: Page, monthCount: number) {
  for (let monthIndex = 0; monthIndex < monthCount; monthIndex++) {
    await page.getByRole('button', { name: 'Next month' }).click();
  }
}

async function openEveningFromCalendar(page: Page, monthCount: number, dateLabel: string) {
  await page.getByRole('button', { name: 'Light calendar' }).click();
  await advanceMonths(page, monthCount);
  await page.getByRole('radio', { name: 'Evening' }).click();
  await page.getByRole('button', { name: dateLabel }).click();
}

async function expectLightTime(page: Page, name: string) {
  await expect(page.getByRole('listitem', { name })).toBeVisible();
}

test('an offline phone in New York plans a shoot in Oia three months ahead', async ({ page }) => {
  await chooseCoordinates(page, '36.46, 25.38');
  await expect(page.getByRole('button', { name: 'Athens time · 7 h ahead' })).toBeVisible();

  await page.getByRole('button', { name: 'Today, Sat 16 Jan. Choose a date' }).click();
  await advanceMonths(page, 3);
  await page.getByRole('button', { name: 'Thursday 15 April 2027' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('heading', { name: 'Evening golden hour' })).toBeVisible();
  await expectLightTime(page, 'Golden hour, 19:18–20:09');
  await expectLightTime(page, 'Sunset, 19:52');
  await expect(page.getByText('computed', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Share this day’s times' }).click();
  await expect(page.getByText('Time zone: Europe/Athens (UTC+3)')).toBeVisible();
});

test('an offline phone in New York plans both solstices at Reine', async ({ page }) => {
  await chooseCoordinates(page, '67.93, 13.09');

  await openEveningFromCalendar(page, 5, 'Monday 21 June 2027');
  await expect(page.getByText('No sunset today (polar day)')).toBeVisible();
  await expectLightTime(page, 'Golden hour, 22:29–03:50 (ends 22 Jun)');
  await expectLightTime(page, 'Blue hour, None (next 2 Aug)');

  await openEveningFromCalendar(page, 6, 'Tuesday 21 December 2027');
  await expect(page.getByText('No sunrise (polar night)')).toBeVisible();
  await expectLightTime(page, 'Golden hour, 10:06–14:05');
  await expectLightTime(page, 'Blue hour, 14:05–14:46');
});

test('a drag past the end of the year chart selects 31 December', async ({ page }) => {
  await page.getByRole('button', { name: 'Light calendar' }).click();
  const chart = page.getByRole('slider', { name: 'Light through 2027' });
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await expect(chart).toHaveAttribute('aria-valuetext', 'Friday 31 December 2027');
  await expect(page.getByRole('heading', { name: 'December' })).toBeVisible();
});
