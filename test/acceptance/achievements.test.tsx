import { screen } from '@testing-library/react-native';

import { createRepositories } from '@/data/repositories/createRepositories';

import { createSampleSpots } from '../../dev/sample-data/sampleSpots';
import { seedDemoPhotos } from '../../dev/scenarios/seedPhotos';
import { seedSpots } from '../../dev/scenarios/seedStorage';
import { advanceTime, pressControl, renderApp, restartApp, suspendAndResume } from '../support/renderApp';
import { scrollArticle } from '../support/scrollArticle';

function renderWithFourSpots() {
  return renderApp({ route: '/explore', scenario: 'near-unlock' });
}

function getTile(name) {
  return screen.getByRole('button', { name });
}

describe('achievements', () => {
  it('shows an unlock date for Scout when a fifth spot is saved (acceptance check 8)', async () => {
    await renderWithFourSpots();
    expect(getTile('Scout, 4 of 5')).toBeVisible();

    await pressControl('Save Oia as a spot');

    expect(getTile(/^Scout, unlocked/)).toHaveTextContent(/12 Oct 2027/);
  });

  it('shows the rule of an achievement when its tile is pressed', async () => {
    await renderApp({ route: '/explore' });

    await pressControl('Vivid Chaser, Locked');

    expect(screen.getByText('Take a photo on a day that scores 80 or more')).toBeVisible();
  });

  it('states the rule in the past tense once it is unlocked', async () => {
    await renderApp({ route: '/explore', scenario: 'demo' });

    await pressControl(/^First Light, unlocked/);

    expect(screen.getByText('You added a sunrise photo')).toBeVisible();
  });

  it('keeps an unlock and its date after a spot is deleted and the app restarts', async () => {
    const { standIns } = await renderWithFourSpots();
    await pressControl('Save Oia as a spot');

    await createRepositories(standIns.storage.openDatabase).spots.deleteSpot(createSampleSpots(1)[0].id);
    standIns.clock.setNow('2027-11-01T12:00:00Z');
    await restartApp(standIns, '/explore');

    expect(getTile('Scout, unlocked 12 Oct 2027')).toBeVisible();
  });

  it('retries a failed unlock write on the next app open, with the original date', async () => {
    const { standIns } = await renderApp({
      route: '/explore',
      async prepareStandIns(preparedStandIns) {
        await seedSpots(preparedStandIns, createSampleSpots(5));
        preparedStandIns.storage.isDiskFull = true;
      },
    });
    expect(getTile('Scout, 5 of 5')).toBeVisible();

    standIns.storage.isDiskFull = false;
    await suspendAndResume(standIns, '2027-10-14T12:00:00Z');

    expect(getTile('Scout, unlocked 12 Oct 2027')).toBeVisible();
  });

  it('recovers from a database that failed to open', async () => {
    const { standIns } = await renderApp({ route: '/explore', scenario: 'database-error' });
    expect(screen.getByText('Couldn’t open your journal')).toBeVisible();

    standIns.storage.canOpenDatabase = true;
    await pressControl('Try again');

    expect(getTile('Scout, 0 of 5')).toBeVisible();
  });
});

describe('unlock banner', () => {
  it('celebrates Polar Scholar at the end of the last unread article', async () => {
    await renderApp({ route: '/articles/polar-photography', scenario: 'near-unlock' });

    await scrollArticle('Photographing in polar light', 1);

    expect(screen.getByText('Achievement unlocked')).toBeOnTheScreen();
    expect(screen.getByText('Polar Scholar')).toBeOnTheScreen();
  });

  it('is dismissed after four seconds', async () => {
    await renderWithFourSpots();
    await pressControl('Save Oia as a spot');
    expect(screen.getByText('Achievement unlocked')).toBeOnTheScreen();

    await advanceTime(4000);

    expect(screen.queryByText('Achievement unlocked')).toBeNull();
  });

  it('names simultaneous unlocks together', async () => {
    await renderApp({ route: '/rest-light', prepareStandIns: seedDemoPhotos });

    expect(screen.getByText('2 achievements unlocked')).toBeOnTheScreen();
    expect(screen.getByText('First Light, First Dusk')).toBeOnTheScreen();
  });

  it('does not celebrate an unlock that a restore has already stored', async () => {
    const { standIns } = await renderWithFourSpots();
    await createRepositories(standIns.storage.openDatabase).progress.insertMissingUnlocks([
      { id: 'scout', unlockedAtMs: Date.parse('2026-03-05T12:00:00Z') },
    ]);

    await pressControl('Save Oia as a spot');

    expect(getTile('Scout, unlocked 5 Mar 2026')).toBeVisible();
    expect(screen.queryByText('Achievement unlocked')).toBeNull();
  });
});
