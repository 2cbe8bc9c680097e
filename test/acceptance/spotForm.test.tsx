import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRepositories } from '@/data/repositories/createRepositories';
import { POSITION_TIMEOUT_MS } from '@/state/stores/locationStore';

import { LISBON, OIA } from '../../dev/sample-data/locations';
import { seedActiveLocation, seedSettings } from '../../dev/scenarios/seedStorage';
import type { StandIns } from '../../dev/stand-ins/createStandIns';
import {
  advanceTime,
  enterText,
  pressControl,
  pressDialogButton,
  renderApp,
  suspendAndResume,
} from '../support/renderApp';

function listStoredSpots({ storage }: StandIns) {
  return createRepositories(storage.openDatabase).spots.listSpots();
}

describe('saving a spot', () => {
  async function openSaveSheet(options = {}) {
    const { standIns } = await renderApp({ route: '/horizon', ...options });
    await pressControl('Save spot');
    return standIns;
  }

  it('stores the current position with the name and note', async () => {
    const standIns = await openSaveSheet();
    await enterText('Name', ' West wall ');
    await enterText('Note (optional)', 'Bring the 70–200');

    await pressControl('Save');

    expect(await listStoredSpots(standIns)).toMatchObject([
      { ...LISBON, name: 'West wall', note: 'Bring the 70–200', source: 'user' },
    ]);
  });

  it('saves a chosen place under its own name and makes the spot active', async () => {
    await openSaveSheet({ prepareStandIns: (standIns) => seedActiveLocation(standIns, LISBON) });

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Miradouro da Graça, Saved spot/ })).toBeVisible();
  });

  it('stores the position to which the user has moved with the app open', async () => {
    const { standIns } = await renderApp({ route: '/horizon' });
    standIns.location.position = OIA;
    await pressControl('Save spot');
    await enterText('Name', 'West wall');

    await pressControl('Save');

    expect(await listStoredSpots(standIns)).toMatchObject([{ ...OIA, name: 'West wall' }]);
  });

  it('keeps the coordinates at which the form opened when the position changes', async () => {
    const standIns = await openSaveSheet();
    await enterText('Name', 'West wall');
    standIns.location.position = OIA;
    await suspendAndResume(standIns);

    await pressControl('Save');

    expect(await listStoredSpots(standIns)).toMatchObject([{ ...LISBON, name: 'West wall' }]);
  });

  it('requires a name', async () => {
    const standIns = await openSaveSheet();

    await pressControl('Save');

    expect(screen.getByText('Name required')).toBeVisible();
    expect(await listStoredSpots(standIns)).toEqual([]);
  });

  it('writes once for two taps before the next render', async () => {
    const standIns = await openSaveSheet();
    await enterText('Name', 'West wall');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(await listStoredSpots(standIns)).toHaveLength(1);
  });

  it('shows an error and keeps the typed text for a retry when the write fails', async () => {
    const standIns = await openSaveSheet();
    await enterText('Name', 'West wall');
    standIns.storage.isDiskFull = true;
    await pressControl('Save');
    expect(screen.getByText('Couldn’t save this spot')).toBeVisible();

    standIns.storage.isDiskFull = false;
    await pressControl('Save');

    expect(await listStoredSpots(standIns)).toMatchObject([{ name: 'West wall' }]);
  });

  it('asks before it discards typed text', async () => {
    await openSaveSheet();
    await enterText('Name', 'West wall');

    await pressControl('Close');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('West wall');
  });

  it('asks for an update instead of showing the form when the database is newer', async () => {
    await openSaveSheet({ scenario: 'database-newer' });

    expect(screen.getByText('Update Longlight')).toBeVisible();
  });
});

describe('saving a spot while the position is being refreshed', () => {
  let standIns: StandIns;
  let resolvePosition;

  beforeEach(async () => {
    ({ standIns } = await renderApp({ route: '/horizon' }));
    standIns.location.getCurrentPosition = () => new Promise((resolve) => (resolvePosition = resolve));
    await suspendAndResume(standIns);
    await pressControl('Save spot');
    await enterText('Name', 'West wall');
  });

  it('does not store the previous position', async () => {
    await pressControl('Save');

    expect(await listStoredSpots(standIns)).toEqual([]);
  });

  it('stores the new position once it has arrived', async () => {
    resolvePosition(OIA);
    await advanceTime();

    await pressControl('Save');

    expect(await listStoredSpots(standIns)).toMatchObject([{ ...OIA, name: 'West wall' }]);
  });

  it('labels the coordinates as the last position after the timeout', async () => {
    await advanceTime(POSITION_TIMEOUT_MS);

    expect(screen.getByText('Last position · 38.7160° N, 9.1310° W')).toBeVisible();
  });
});

describe('editing a spot', () => {
  it('shows the new name and note in the list', async () => {
    await renderApp({ route: '/spots', scenario: 'varied-spots' });
    await pressControl(/Windy/);
    await enterText('Name', 'The cape');
    await enterText('Note (optional)', 'Calm in autumn');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Calm in autumn/ })).toHaveTextContent(/The cape/);
  });

  it('renames the active location with its spot', async () => {
    await renderApp({ route: '/horizon', scenario: 'varied-spots' });
    await pressControl('Edit spot');
    await enterText('Name', 'Terrace');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Terrace, Saved spot/ })).toBeVisible();
  });
});

describe('ridge editor', () => {
  const EAST_LABEL = 'East ridge (°)';
  const WEST_LABEL = 'West ridge (°)';

  async function openRidgeEditor(options = {}) {
    const { standIns } = await renderApp({
      route: '/spots',
      scenario: 'ridge',
      now: '2027-10-15T10:00:00Z',
      ...options,
    });
    await pressControl(/Lauterbrunnen valley/);
    await pressControl('Ridges', 'radio');
    return standIns;
  }

  it('shows the last direct sun at 17:36 for a 10° western ridge at 46.59, 7.91 on 15 October 2027', async () => {
    await openRidgeEditor();

    expect(screen.getByText('Last direct sun at 17:36')).toBeVisible();
  });

  it('marks a last direct sun after midnight', async () => {
    await renderApp({ route: '/horizon', scenario: 'arctic-ridge', now: '2027-07-04T10:00:00Z' });
    await pressControl('Edit spot');

    await pressControl('Ridges', 'radio');

    expect(screen.getByText(/^Last direct sun at 12:\d\d AM \(\+1 day\)$/)).toBeVisible();
  });

  it('says while the user types that the sun does not clear a ridge', async () => {
    await openRidgeEditor();

    await enterText(WEST_LABEL, '40');

    expect(screen.getByText('The sun does not clear the 40° western ridge')).toBeVisible();
  });

  it('stores a typed angle, and a cleared one as a flat horizon', async () => {
    const standIns = await openRidgeEditor();
    await enterText(EAST_LABEL, '');
    await enterText(WEST_LABEL, '7,5°');

    await pressControl('Save');

    expect(await listStoredSpots(standIns)).toMatchObject([{ eastRidgeDeg: null, westRidgeDeg: 7.5 }]);
  });

  it('returns to an invalid angle when the user saves from the other section', async () => {
    await openRidgeEditor();
    await enterText(WEST_LABEL, '46');
    await pressControl('Details', 'radio');

    await pressControl('Save');

    expect(screen.getByText('Enter an angle from 0 to 45°')).toBeVisible();
  });

  it('does not label an out-of-range angle as flat in the diagram', async () => {
    await openRidgeEditor();

    await enterText(WEST_LABEL, '46');

    expect(screen.getByText('West', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('computes an angle from a height and a distance in the user’s units', async () => {
    await openRidgeEditor({ prepareStandIns: (standIns) => seedSettings(standIns, { units: 'imperial' }) });
    await pressControl('Work out the east ridge');
    await enterText('Height above you (ft)', '2640');
    await enterText('Distance from you (mi)', '1');

    await pressControl('Use 26.6°');

    expect(screen.getByLabelText(EAST_LABEL)).toHaveDisplayValue('26.6');
  });

  it('does not read a height of "1,200" as 1.2', async () => {
    await openRidgeEditor();
    await pressControl('Work out the west ridge');
    await enterText('Height above you (m)', '1,200');
    await enterText('Distance from you (km)', '3');

    await pressControl('Use this angle');

    expect(screen.getByRole('alert')).toHaveTextContent(/“1,200” could be thousands or a decimal/);
  });
});
