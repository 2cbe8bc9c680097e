import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { seedSettings } from '../../dev/scenarios/seedStorage';
import {
  BACKUP_ROUTE,
  MANIFEST_PATH,
  moveDriveToNewPhone,
  readJournal,
  restoreFromDrive,
  startSlowBackup,
} from '../support/backup';
import { advanceTime, pressControl, pressDialogButton, renderApp, restartApp } from '../support/renderApp';

describe('a move to a new phone', () => {
  it('gives an equal journal with 5,000 photos', async () => {
    const oldPhone = await renderApp({ route: BACKUP_ROUTE, scenario: 'large-journal' });
    const expectedJournal = await readJournal(oldPhone.standIns);
    await pressControl('Back up to a folder');

    const newPhone = await moveDriveToNewPhone(oldPhone.standIns);
    await restoreFromDrive();

    expect(screen.getByText('Added 5,000 photos and 500 spots.')).toBeVisible();
    expect(await readJournal(newPhone.standIns)).toEqual(expectedJournal);
  });

  it('keeps the details of a photo whose file was already missing', async () => {
    const oldPhone = await renderApp({ route: BACKUP_ROUTE, scenario: 'demo' });
    await oldPhone.standIns.files.deleteFile(oldPhone.standIns.files.listStoredPaths()[0]);
    await pressControl('Back up to a folder');

    await moveDriveToNewPhone(oldPhone.standIns);
    await restoreFromDrive();

    expect(screen.getByText('Added 4 photos and 3 spots.')).toBeVisible();
  });

  it('carries the settings over', async () => {
    const oldPhone = await renderApp({
      route: BACKUP_ROUTE,
      prepareStandIns: (standIns) => seedSettings(standIns, { appearance: 'dark' }),
    });
    await pressControl('Back up to a folder');

    const newPhone = await moveDriveToNewPhone(oldPhone.standIns);
    await restoreFromDrive();

    expect(newPhone.standIns.systemUi.appearance).toBe('dark');
  });

  it('offers the permission that restored reminders need', async () => {
    const oldPhone = await renderApp({
      route: BACKUP_ROUTE,
      prepareStandIns: (standIns) => seedSettings(standIns, { notifySunset: true }),
    });
    await pressControl('Back up to a folder');

    await moveDriveToNewPhone(oldPhone.standIns);
    await restoreFromDrive();

    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  });
});

describe('backup', () => {
  it('omits a count of zero from the size of the journal', async () => {
    await renderApp({ route: BACKUP_ROUTE, scenario: 'unusual-photos' });

    expect(screen.getByText('4 photos on this phone')).toBeVisible();
  });

  it('shows the date of the last backup after a restart', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'demo' });
    await pressControl('Back up to a folder');

    await restartApp(standIns, '/settings');

    expect(screen.getByText('Last backup 12 Oct 2027')).toBeVisible();
  });

  it('leaves no partial backup on a drive that fills up', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'demo' });
    standIns.directoryPicker.maxFileCount = 2;

    await pressControl('Back up to a folder');

    expect(screen.getByText('Couldn’t finish the backup')).toBeVisible();
    expect(standIns.directoryPicker.bytesByPath.size).toBe(0);
  });

  it('shows its progress', async () => {
    await startSlowBackup();

    await advanceTime(2000);

    expect(screen.getByText('2 of 4 photos')).toBeVisible();
  });

  it('does not count a stopped backup as the last backup', async () => {
    await startSlowBackup();

    await pressControl('Stop');
    await advanceTime(1000);

    expect(screen.getByText('Backup stopped')).toBeVisible();
    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  it('continues when the user decides not to leave the screen', async () => {
    await startSlowBackup();

    await pressControl('Back');
    await pressDialogButton('Keep going');
    await advanceTime(4000);

    expect(screen.getByText('Backup saved')).toBeVisible();
  });

  it('leaves no partial backup when the user leaves the screen', async () => {
    const { standIns, getPathname } = await startSlowBackup();

    await pressControl('Back');
    await pressDialogButton('Stop');
    await advanceTime(4000);

    expect(getPathname()).toBe('/settings');
    expect(standIns.directoryPicker.bytesByPath.size).toBe(0);
  });

  it('asks before the navigation of a reminder removes the screen', async () => {
    const { standIns } = await startSlowBackup();

    act(() => router.dismissTo('/golden-hour'));
    await advanceTime();

    expect(standIns.systemUi.dialogStore.getState().dialog.title).toBe('Stop copying?');
  });

  it.each(['/rest-light', '/gallery'])('finishes while a link to %s covers the screen', async (route) => {
    const { standIns } = await startSlowBackup();

    act(() => router.navigate(route));
    await advanceTime(4000);

    expect(standIns.directoryPicker.bytesByPath.has(MANIFEST_PATH)).toBe(true);
  });

  it('reports a photo whose file is missing on the phone', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'demo' });
    await standIns.files.deleteFile(standIns.files.listStoredPaths()[0]);

    await pressControl('Back up to a folder');

    expect(screen.getByText('1 photo not copied')).toBeVisible();
  });

  it('writes nothing when the picker is cancelled', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'demo' });
    standIns.directoryPicker.pickedPath = null;

    await pressControl('Back up to a folder');

    expect(standIns.directoryPicker.bytesByPath.size).toBe(0);
  });
});
