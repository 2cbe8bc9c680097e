import { fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/services/http/fetchJson';

import { createSampleSpots } from '../../dev/sample-data/sampleSpots';
import { seedSettings, seedSpots } from '../../dev/scenarios/seedStorage';
import type { StandIns } from '../../dev/stand-ins/createStandIns';
import { FAILURE_RESPONSES } from '../../dev/stand-ins/network/networkStandIn';
import { advanceTime, enterText, pressControl, renderApp, restartApp } from '../support/renderApp';

const ROUTE = '/place-search';
const FIELD_LABEL = 'Place name or coordinates';
const AFTER_CACHE_EXPIRY = '2027-12-01T12:00:00Z';

async function submitSearch(text: string) {
  await enterText(FIELD_LABEL, text);
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
  await advanceTime();
}

function listSearchUrls({ network }: StandIns) {
  return network.requests.filter(({ serviceName }) => serviceName === 'placeSearch').map(({ url }) => url);
}

describe('search by name', () => {
  it('sends nothing while the user types', async () => {
    const { standIns } = await renderApp({ route: ROUTE });

    await enterText(FIELD_LABEL, 'Portland');
    await advanceTime(5000);

    expect(listSearchUrls(standIns)).toEqual([]);
  });

  it('lists the name, region and coordinates of each result, with attribution', async () => {
    await renderApp({ route: ROUTE });
    await enterText(FIELD_LABEL, 'Portland');

    await pressControl('Search');

    expect(screen.getAllByText('Portland')).toHaveLength(2);
    expect(screen.getByText('Maine, United States 43.6591° N, 70.2568° W')).toBeVisible();
    expect(screen.getByRole('link', { name: /OpenStreetMap contributors/ })).toBeVisible();
  });

  it('makes a selected result the active location and returns to the previous tab', async () => {
    const { getPathname } = await renderApp({ route: '/atmosphere' });
    await pressControl('Search a place');
    await submitSearch('Oia');

    await pressControl(/Santorini/);

    expect(getPathname()).toBe('/atmosphere');
    expect(screen.getByRole('button', { name: /^Oia, 20:15 Athens time/ })).toBeVisible();
  });

  it('says when nothing is found', async () => {
    await renderApp({ route: ROUTE });

    await submitSearch('Atlantis');

    expect(screen.getByText('No places found')).toBeVisible();
  });

  it('sends a query that is submitted twice while loading only once', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'slow-services' });

    await submitSearch('Oia');
    await submitSearch('Oia');
    await advanceTime(2000);

    expect(listSearchUrls(standIns)).toHaveLength(1);
  });

  it('does not replace newer results with a late response', async () => {
    const { standIns } = await renderApp({ route: ROUTE });
    standIns.network.latencyMs = 3000;
    await submitSearch('Oia');
    standIns.network.latencyMs = 0;
    await submitSearch('Reine');

    await advanceTime(3000);

    expect(screen.getByText(/Nordland/)).toBeVisible();
    expect(screen.queryByText(/Santorini/)).toBeNull();
  });

  it('rejects an oversized query without sending it', async () => {
    const { standIns } = await renderApp({ route: ROUTE });

    await submitSearch('lighthouse '.repeat(100));

    expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
    expect(listSearchUrls(standIns)).toEqual([]);
  });
});

describe('search cache', () => {
  let standIns: StandIns;

  beforeEach(async () => {
    ({ standIns } = await renderApp({ route: ROUTE }));
    await submitSearch('Cabo da Roca');
  });

  it('answers the same query in another case and spacing after a restart', async () => {
    await restartApp(standIns, ROUTE);

    await submitSearch('  cabo  DA roca');

    expect(screen.getByText(/Sintra/)).toBeVisible();
    expect(listSearchUrls(standIns)).toHaveLength(1);
  });

  it('does not answer for another server', async () => {
    await seedSettings(standIns, { searchServerUrl: 'https://search.example' });
    await restartApp(standIns, ROUTE);

    await submitSearch('Cabo da Roca');

    expect(listSearchUrls(standIns).map((url) => url.host)).toEqual([
      'nominatim.openstreetmap.org',
      'search.example',
    ]);
  });

  it('requests an expired query again', async () => {
    standIns.clock.setNow(AFTER_CACHE_EXPIRY);
    await restartApp(standIns, ROUTE);

    await submitSearch('Cabo da Roca');

    expect(listSearchUrls(standIns)).toHaveLength(2);
  });

  it('answers an expired query while offline', async () => {
    standIns.clock.setNow(AFTER_CACHE_EXPIRY);
    standIns.network.isOnline = false;
    await restartApp(standIns, ROUTE);

    await submitSearch('Cabo da Roca');

    expect(screen.getByText(/Sintra/)).toBeVisible();
  });
});

describe('failed search', () => {
  it('shows "Search needs a connection" and still lists saved spots while offline', async () => {
    await renderApp({ route: ROUTE, scenario: 'offline' });

    await submitSearch('Portland');

    expect(screen.getByText('Search needs a connection')).toBeVisible();
    expect(screen.getByRole('radio', { name: /Cabo da Roca/ })).toBeVisible();
  });

  it('shows the loading state until the timeout', async () => {
    await renderApp({ route: ROUTE, scenario: 'slow-services' });
    await submitSearch('Portland');
    expect(screen.getByText('Searching…')).toBeVisible();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('Search needs a connection')).toBeVisible();
  });

  it('succeeds on a retry after a refusal', async () => {
    const { standIns } = await renderApp({ route: ROUTE });
    standIns.network.behaviors.placeSearch = FAILURE_RESPONSES.refusal;
    await submitSearch('Oia');
    standIns.network.behaviors.placeSearch = 'ok';

    await pressControl('Try again');
    await advanceTime(1000);

    expect(screen.getByText(/Santorini/)).toBeVisible();
  });
});

describe('typed coordinates', () => {
  it.each(['38.716, -9.131', '38,716 -9,131', `38°42'58"N 9°07'52"W`])(
    'makes %s the active location while offline',
    async (text) => {
      await renderApp({ route: ROUTE, scenario: 'offline' });
      await enterText(FIELD_LABEL, text);

      await pressControl(/Use this location/);

      expect(
        screen.getByRole('button', { name: /^38\.716\d° N, 9\.131\d° W, .*Change location/ }),
      ).toBeVisible();
    },
  );

  it.each(['38.716, -9.131', '138.716, -9.131', 'https://maps.app.goo.gl/AbC123'])(
    'does not send %s to the search service',
    async (text) => {
      const { standIns } = await renderApp({ route: ROUTE });

      await submitSearch(text);

      expect(listSearchUrls(standIns)).toEqual([]);
    },
  );

  it('names the value that is out of range on submit', async () => {
    await renderApp({ route: ROUTE });

    await submitSearch('91, 10');

    expect(screen.getByRole('alert')).toHaveTextContent('Latitude must be between −90 and 90');
  });

  it('shows no error for half-typed coordinates', async () => {
    await renderApp({ route: ROUTE });

    await enterText(FIELD_LABEL, '38.716');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('saved spots in Place Search', () => {
  it('filters the spots while the user types offline', async () => {
    await renderApp({ route: ROUTE, scenario: 'offline' });

    await enterText(FIELD_LABEL, 'graca');

    expect(screen.getByRole('radio')).toHaveTextContent(/Miradouro da Graça/);
  });

  it('makes a selected spot the active location', async () => {
    await renderApp({ route: ROUTE, scenario: 'offline' });

    await pressControl(/Cabo da Roca/, 'radio');

    expect(screen.getByRole('button', { name: /^Cabo da Roca, Saved spot/ })).toBeVisible();
  });

  it('mounts only the visible rows of 500 spots', async () => {
    await renderApp({
      route: ROUTE,
      prepareStandIns: (standIns) => seedSpots(standIns, createSampleSpots(500)),
    });

    expect(screen.getAllByText(/viewpoint/).length).toBeLessThan(30);
  });
});
