import { fireEvent, screen, within } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';

import { NEW_YORK, REINE } from '../../dev/sample-data/locations';
import { createSampleSpot, createSampleSpots } from '../../dev/sample-data/sampleSpots';
import { seedSpots } from '../../dev/scenarios/seedStorage';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  suspendAndResume,
} from '../support/renderApp';

const VARIED_SPOT_NAMES = [
  'Miradouro da Graça',
  'Cabo da Roca',
  'Reine',
  'Lauterbrunnen valley',
  'Reykjavík',
];

function renderSpotList(options = {}) {
  return renderApp({ route: '/spots', scenario: 'varied-spots', ...options });
}

function renderSampleSpots(spotCount: number) {
  return renderApp({
    route: '/spots',
    prepareStandIns: (standIns) => seedSpots(standIns, createSampleSpots(spotCount)),
  });
}

function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** Recycled rows keep their order in the element tree, so this sorts them by row index. */
function listSpotNames() {
  const cards = sortBy(screen.queryAllByTestId('spot-card'), getRowIndex);
  return cards.map((card) => within(card).getAllByText(/./)[0].props.children);
}

function getSpotCard(name: string) {
  return screen.getAllByTestId('spot-card').find((card) => within(card).queryByText(name));
}

async function swipeSpotAway(name: string) {
  fireEvent(getSpotCard(name), 'swipeableOpen');
  await advanceTime();
}

describe('spots list', () => {
  it('shows the empty state', async () => {
    await renderSpotList({ scenario: 'empty' });

    expect(screen.getByText('No saved spots yet. Save one from Horizon.')).toBeVisible();
  });

  it('leads from the empty state to Horizon', async () => {
    const { getPathname } = await renderSpotList({ scenario: 'empty' });

    await pressControl('Go to Horizon');

    expect(getPathname()).toBe('/horizon');
  });

  it('shows today’s sunset and the note of a spot', async () => {
    await renderSpotList();

    expect(getSpotCard('Miradouro da Graça')).toHaveTextContent(/Castle on the left.*Sunset 19:03/);
  });

  it('uses the spot’s own date and zone when the phone’s date has advanced', async () => {
    await renderSpotList({
      scenario: 'empty',
      now: '2024-12-28T00:40:00Z',
      prepareStandIns: (standIns) => seedSpots(standIns, [createSampleSpot(0, NEW_YORK)]),
    });

    expect(getSpotCard('New York')).toHaveTextContent(/Sunset 16:36New York time/);
  });

  it('measures distances from the phone’s position', async () => {
    await renderSpotList({ prepareStandIns: ({ location }) => (location.position = REINE) });

    expect(screen.getByText('5 spots · distances from you')).toBeVisible();
    expect(getSpotCard('Reine')).toHaveTextContent(/Here/);
  });

  it('measures distances from the new position when the app returns to the foreground', async () => {
    const { standIns } = await renderSpotList();

    standIns.location.position = REINE;
    await suspendAndResume(standIns);

    expect(getSpotCard('Reine')).toHaveTextContent(/Here/);
  });

  it('measures distances from the active location without the location permission', async () => {
    await renderSpotList({ prepareStandIns: ({ location }) => (location.permission.state = 'denied') });

    expect(screen.getByText('Distances from Miradouro da Graça')).toBeVisible();
    expect(getSpotCard('Cabo da Roca')).toHaveTextContent(/33 km WNW/);
  });

  it('makes a spot the active location and returns to Horizon', async () => {
    await renderSpotList({ route: '/horizon' });
    await pressControl('My spots');

    await pressControl('Use spot Cabo da Roca');

    expect(screen.getByRole('button', { name: /^Cabo da Roca, Saved spot/ })).toBeVisible();
  });

  it('lists the spots on a retry after the database failed to open', async () => {
    const { standIns } = await renderSpotList({
      prepareStandIns: ({ storage }) => (storage.canOpenDatabase = false),
    });
    expect(screen.getByText('Couldn’t open your journal')).toBeVisible();

    standIns.storage.canOpenDatabase = true;
    await pressControl('Try again');

    expect(listSpotNames()).toEqual(VARIED_SPOT_NAMES);
  });
});

describe('deleting a spot', () => {
  it('deletes a swiped spot permanently', async () => {
    const { standIns } = await renderSpotList();

    await swipeSpotAway('Miradouro da Graça');
    await restartApp(standIns, '/spots');

    expect(listSpotNames()).toEqual(VARIED_SPOT_NAMES.slice(1));
  });

  it('deletes without a swipe, from the edit sheet', async () => {
    await renderSpotList();
    await pressControl(/Windy/);

    await pressControl('Delete');

    expect(listSpotNames()).not.toContain('Cabo da Roca');
  });

  it('restores the list on Undo', async () => {
    await renderSpotList();
    await swipeSpotAway('Reine');

    await pressControl('Undo');

    expect(listSpotNames()).toEqual(VARIED_SPOT_NAMES);
  });

  it('keeps a deleted active spot as the chosen place', async () => {
    await renderSpotList({ route: '/horizon' });
    await pressControl('Edit spot');

    await pressControl('Delete');

    expect(screen.getByRole('button', { name: /^Miradouro da Graça, Chosen place/ })).toBeVisible();
  });

  it('keeps the spot and says so when the write fails', async () => {
    const { standIns } = await renderSpotList();
    standIns.storage.isDiskFull = true;

    await swipeSpotAway('Reine');

    expect(screen.getByText(/Couldn’t delete “Reine”/)).toBeOnTheScreen();
    expect(listSpotNames()).toEqual(VARIED_SPOT_NAMES);
  });
});

describe('a long spots list', () => {
  it('mounts as many rows for 500 spots as for 50', async () => {
    await renderSampleSpots(50);
    const expectedRowCount = listSpotNames().length;
    screen.unmount();

    await renderSampleSpots(500);

    expect(screen.getAllByTestId('spot-card')).toHaveLength(expectedRowCount);
    expect(expectedRowCount).toBeLessThan(20);
  });

  it('has no filter field below 8 spots', async () => {
    await renderSampleSpots(7);

    expect(screen.queryByLabelText('Filter spots')).toBeNull();
  });

  it('filters all 500 spots, without regard to case or diacritics', async () => {
    await renderSampleSpots(500);

    await enterText('Filter spots', 'tromso 11');

    expect(listSpotNames()).toEqual(['Tromsø viewpoint 11']);
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderSampleSpots(8);
    await enterText('Filter spots', 'Atlantis');

    await pressControl('Show all spots');

    expect(listSpotNames()).toHaveLength(8);
  });

  it('sorts by distance', async () => {
    await renderSampleSpots(8);

    await pressControl('Nearest', 'radio');

    expect(listSpotNames().slice(0, 2)).toEqual(['Miradouro da Graça viewpoint 1', 'Lisbon viewpoint 1']);
  });
});
