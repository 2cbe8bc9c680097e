import { screen } from '@testing-library/react-native';

import { TROMSO } from '../../dev/sample-data/locations';
import { getLightTimeLabel } from '../support/goldenHourQueries';
import { listRerenderedRegions } from '../support/listRerenderedRegions';
import { pressControl, renderApp } from '../support/renderApp';
import { dragScrubArea, stepScrubArea } from '../support/scrubGestures';

const route = '/light-calendar';

function getCursorDate() {
  return screen.getByTestId('year-chart').props['aria-valuetext'];
}

describe('light calendar', () => {
  it('opens from Light times on the selected date', async () => {
    await renderApp({ route: '/golden-hour' });
    await pressControl('Next day');

    await pressControl('Light calendar');

    expect(getCursorDate()).toBe('Wednesday 13 October 2027');
  });

  it('selects a day and its month by a drag on the year chart', async () => {
    await renderApp({ route });

    await dragScrubArea('year-chart', 0.7, 0.5);

    expect(screen.getByText('Fri 2 Jul')).toBeVisible();
    expect(screen.getByText('Sunrise 06:16 · Sunset 21:05')).toBeVisible();
    expect(screen.getByText('July')).toBeVisible();
  });

  it('does not re-render the plot during a drag', async () => {
    await renderApp({ route });

    const regions = await listRerenderedRegions(['year-plot'], () => dragScrubArea('year-chart', 0.7, 0.5));

    expect(screen.getByTestId('year-plot', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(regions).not.toContain('year-plot');
  });

  it('does not re-render the hidden Golden Hour tab when the half of the day changes', async () => {
    await renderApp({ route: '/golden-hour' });
    await pressControl('Light calendar');

    const regions = await listRerenderedRegions(['listitem'], () => pressControl('Morning', 'radio'));

    expect(screen.getAllByRole('listitem', { includeHiddenElements: true })).not.toEqual([]);
    expect(regions).not.toContain('listitem');
  });

  it('moves one day for a screen reader action', async () => {
    await renderApp({ route });

    await stepScrubArea('year-chart', 'decrement');

    expect(getCursorDate()).toBe('Monday 11 October 2027');
  });

  it('includes the polar seasons in the spoken summary', async () => {
    await renderApp({ route, position: TROMSO });

    expect(screen.getByTestId('year-chart')).toHaveAccessibleName(
      /Polar day 18 May – 25 Jul. Polar night 28 Nov – 14 Jan/,
    );
  });

  it.each([
    ['Next month', 'Friday 12 November 2027'],
    ['Previous year', 'Monday 12 October 2026'],
  ])('"%s" moves to %s', async (buttonName, expectedDate) => {
    await renderApp({ route });

    await pressControl(buttonName);

    expect(getCursorDate()).toBe(expectedDate);
  });

  it('returns to today from another year', async () => {
    await renderApp({ route });
    await pressControl('Next year');

    await pressControl('Back to today');

    expect(getCursorDate()).toBe('Tuesday 12 October 2027');
  });

  it('stops at December 2100', async () => {
    await renderApp({ route, now: '2100-12-15T12:00:00Z' });

    expect(screen.getByLabelText('Next month')).toBeDisabled();
    expect(screen.getByLabelText('Next year')).toBeDisabled();
  });

  it('opens a row of the morning table on Golden Hour', async () => {
    const { getPathname } = await renderApp({ route: '/golden-hour' });
    await pressControl('Light calendar');
    await pressControl('Morning', 'radio');

    await pressControl(/^Wednesday 20 October 2027/);

    expect(getPathname()).toBe('/golden-hour');
    expect(screen.getByText('Wednesday 20 October 2027')).toBeVisible();
    expect(getLightTimeLabel('Golden hour')).toContain('07:34–08:27');
  });

  it('opens the day under the cursor when a link opened the calendar', async () => {
    await renderApp({ route });
    await dragScrubArea('year-chart', 0.5);

    await pressControl('Open this day');

    expect(screen.getByText('Fri 2 Jul 2027')).toBeVisible();
  });

  it('leaves the selected date unchanged on going back', async () => {
    await renderApp({ route: '/golden-hour' });
    await pressControl('Light calendar');
    await dragScrubArea('year-chart', 0.5);

    await pressControl('Back');

    expect(screen.getByText('Today, Tue 12 Oct')).toBeVisible();
  });

  it('shares one line for each day of the displayed month', async () => {
    const { standIns } = await renderApp({ route });
    await pressControl('Next month');

    await pressControl('Share the times for November 2027');

    expect(standIns.systemUi.sharedTexts[0].match(/^\w{3} \d+: Golden hour /gm)).toHaveLength(30);
  });

  it('asks for a place when there is no location', async () => {
    await renderApp({ route, scenario: 'location-denied' });

    expect(screen.getByText('Choose a place')).toBeVisible();
  });
});
