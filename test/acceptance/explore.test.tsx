import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { ARTICLES } from '@/content/articles';
import { createRepositories } from '@/data/repositories/createRepositories';
import { MINUTE_MS } from '@/domain/time/units';

import { SVALBARD } from '../../dev/sample-data/locations';
import { seedArticleReads } from '../../dev/scenarios/seedProgress';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/renderApp';
import { scrollArticle } from '../support/scrollArticle';

const ARTICLE_TITLE = 'Why the midnight sun circles the sky';

function listStoredSpots(standIns) {
  return createRepositories(standIns.storage.openDatabase).spots.listSpots();
}

describe('Rest Light', () => {
  it('shows sunset, night shift and the warmer time 60 minutes later', async () => {
    await renderApp({ route: '/explore' });

    expect(screen.getByRole('button', { name: /Rest Light/ })).toHaveTextContent(
      /Sunset19:03Night shift19:03Go warmer20:03/,
    );
  });

  it('changes stage at sunset while the tab is open', async () => {
    await renderApp({ route: '/explore', now: '2027-10-12T19:02:00+01:00' });
    expect(screen.getByText('No change needed yet')).toBeVisible();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Time for night shift')).toBeVisible();
  });

  it('opens the steps for the phone’s platform', async () => {
    await renderApp({ route: '/explore' });

    await pressControl(/Rest Light/);

    expect(
      screen.getByText(Platform.select({ ios: /then Night Shift/, android: /then Night Light/ })),
    ).toBeVisible();
  });

  it('says that the app changes no setting', async () => {
    await renderApp({ route: '/rest-light' });

    expect(screen.getByText('Longlight changes no settings')).toBeVisible();
  });

  it('gives advice instead of times in polar day', async () => {
    await renderApp({ route: '/rest-light', position: SVALBARD, now: '2027-06-21T12:00:00Z' });

    expect(screen.getByText(/choose your own evening/)).toBeVisible();
    expect(screen.queryByText(/^Sunset at/)).toBeNull();
  });

  it('offers place search when there is no location', async () => {
    const { getPathname } = await renderApp({ route: '/explore', scenario: 'location-denied' });

    await pressControl('Choose a place');

    expect(getPathname()).toBe('/place-search');
  });
});

describe('famous locations', () => {
  it('filters the list by continent', async () => {
    await renderApp({ route: '/famous-locations' });

    await pressControl('South America', 'radio');

    expect(screen.getByText('Fitz Roy')).toBeOnTheScreen();
    expect(screen.queryByText('Oia')).toBeNull();
  });

  it('shows the date and sunset in the location’s own zone', async () => {
    await renderApp({ route: '/famous-locations/sydney-harbour', now: '2027-10-12T17:15:00Z' });

    expect(screen.getByText('Today there · Wed 13 Oct')).toBeVisible();
    expect(screen.getByText('Sunset 19:06')).toBeVisible();
  });

  it('gives the date of the next sunrise in polar night', async () => {
    await renderApp({ route: '/famous-locations/north-cape', now: '2027-12-21T12:00:00Z' });

    expect(screen.getByText(/The next sunrise is on 2\d Jan/)).toBeVisible();
  });

  it('saves a spot with the source famous', async () => {
    const { standIns } = await renderApp({ route: '/famous-locations/oia' });

    await pressControl('Save spot');

    expect(await listStoredSpots(standIns)).toMatchObject([
      { name: 'Oia', source: 'famous', famousId: 'oia', timeZone: 'Europe/Athens' },
    ]);
  });

  it('saves once on a double tap', async () => {
    const { standIns } = await renderApp({ route: '/famous-locations/oia' });

    fireEvent.press(screen.getByRole('button', { name: 'Save spot' }));
    await pressControl('Save spot');

    expect(await listStoredSpots(standIns)).toHaveLength(1);
  });

  it('does not save a saved location again', async () => {
    const { standIns } = await renderApp({ route: '/famous-locations/oia' });
    await pressControl('Save spot');

    await pressControl('Saved');

    expect(await listStoredSpots(standIns)).toHaveLength(1);
  });

  it('reports a failed write and saves on a retry', async () => {
    const { standIns } = await renderApp({ route: '/famous-locations/oia' });
    standIns.storage.isDiskFull = true;
    await pressControl('Save spot');
    expect(screen.getByText(/^Couldn’t save “Oia”/)).toBeOnTheScreen();

    standIns.storage.isDiskFull = false;
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Saved' })).toBeVisible();
  });

  it('shows a location on Horizon without stacking a second copy of the tabs', async () => {
    const { getPathname } = await renderApp({ route: '/explore', scenario: 'location-denied' });
    await pressControl(/^Oia, Greece/);

    await pressControl('Show on Horizon');

    expect(getPathname()).toBe('/horizon');
    expect(screen.getByRole('button', { name: /^Oia, .*Change location/ })).toBeVisible();
    expect(router.canDismiss()).toBe(false);
  });
});

describe('inspiration', () => {
  it('opens the list from the pick of the day', async () => {
    await renderApp({ route: '/explore' });

    await pressControl(/Pick of the day/);

    expect(screen.getByText('24 ideas to try')).toBeVisible();
  });

  it('filters the cards by tag', async () => {
    await renderApp({ route: '/inspiration' });

    await pressControl('Mood', 'radio');

    expect(screen.getByText('Double it with still water')).toBeOnTheScreen();
    expect(screen.queryByText('Give the sky two thirds')).toBeNull();
  });
});

describe('articles', () => {
  it.each(ARTICLES)('draws a diagram with a spoken summary in $id', async ({ id }) => {
    await renderApp({ route: `/articles/${id}` });

    expect(screen.getByRole('img')).toHaveAccessibleName();
  });

  it('does not count an article as read before its end', async () => {
    await renderApp({ route: '/articles/midnight-sun' });

    await scrollArticle(ARTICLE_TITLE, 0.8);

    expect(screen.queryByText('Finished')).toBeNull();
  });

  it('stores an article as read at its end', async () => {
    const { standIns } = await renderApp({ route: '/articles/midnight-sun' });

    await scrollArticle(ARTICLE_TITLE, 1);
    await restartApp(standIns, '/explore');

    expect(screen.getByRole('button', { name: `${ARTICLE_TITLE}, 3 min read, finished` })).toBeVisible();
  });

  it('reports a failed write and stores the read on a retry', async () => {
    const { standIns } = await renderApp({ route: '/articles/midnight-sun' });
    standIns.storage.isDiskFull = true;
    await scrollArticle(ARTICLE_TITLE, 1);
    expect(screen.getByText('Couldn’t mark this as read')).toBeVisible();

    standIns.storage.isDiskFull = false;
    await pressControl('Try again');

    expect(screen.getByText('You’ve read 1 of 5 polar articles.')).toBeVisible();
  });

  it('opens the next article unread', async () => {
    const { getPathname } = await renderApp({ route: '/articles/midnight-sun' });
    await scrollArticle(ARTICLE_TITLE, 1);

    await pressControl(/^Polar night/);

    expect(getPathname()).toBe('/articles/polar-night');
    expect(screen.queryByText('Finished')).toBeNull();
  });

  it('offers the first unread article after the last one', async () => {
    await renderApp({
      route: '/articles/polar-photography',
      prepareStandIns: (standIns) => seedArticleReads(standIns, 1),
    });

    expect(screen.getByRole('button', { name: /^Polar night/ })).toBeVisible();
  });

  it('offers no article after the last one when the others are read', async () => {
    await renderApp({ route: '/articles/polar-photography', scenario: 'near-unlock' });

    expect(screen.queryByText('Read next')).toBeNull();
  });

  it('opens its example location and date in Golden Hour', async () => {
    const { getPathname } = await renderApp({ route: '/explore' });
    await pressControl(new RegExp(ARTICLE_TITLE));

    await pressControl('See 21 Jun in Golden Hour');

    expect(getPathname()).toBe('/golden-hour');
    expect(screen.getByRole('button', { name: /^Tromsø, .*Change location/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /21 Jun.*2028.*Choose a date/ })).toBeVisible();
  });
});

describe('links', () => {
  it.each(['/articles/unknown', '/famous-locations/unknown'])(
    'shows the not-found screen for %s',
    async (route) => {
      await renderApp({ route });

      expect(screen.getByText('Nothing here')).toBeVisible();
    },
  );
});
