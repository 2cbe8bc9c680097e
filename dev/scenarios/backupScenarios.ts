import noop from 'lodash/noop';

import { MANIFEST_FILE_NAME } from '@/domain/backup/manifest';
import { writeBackup } from '@/state/backup/writeBackup';
import { createAppRuntime } from '@/state/createAppRuntime';

import { DEMO_SPOTS } from '../sample-data/sampleSpots';
import { type StandIns, toAppDependencies } from '../stand-ins/createStandIns';
import type { Scenario } from './Scenario';
import { seedDemoPhotos } from './seedPhotos';
import { seedEarnedProgress } from './seedProgress';
import { seedSpots } from './seedStorage';

/** Exports the demo journal to the drive, then erases it from the phone. */
async function prepareNewPhone(standIns: StandIns): Promise<void> {
  const { directoryPicker, files, storage } = standIns;
  await seedSpots(standIns, DEMO_SPOTS);
  await seedDemoPhotos(standIns);
  await seedEarnedProgress(standIns);

  const runtime = await createAppRuntime(toAppDependencies(standIns));
  const drive = await directoryPicker.pickDirectory();
  if (drive) await writeBackup(runtime, drive, { signal: new AbortController().signal, onProgress: noop });

  const database = await storage.openDatabase();
  await database.execAsync(
    'DELETE FROM photos; DELETE FROM spots; DELETE FROM achievementUnlocks; DELETE FROM articleReads;',
  );
  await Promise.all(files.listStoredPaths().map(files.deleteFile));
}

export const BACKUP_SCENARIOS = {
  'new-phone': {
    description: 'An empty journal, and a backup to restore in Settings',
    prepareStandIns: prepareNewPhone,
  },
  'backup-missing-file': {
    description: 'The backup lacks one photo file',
    async prepareStandIns(standIns) {
      await prepareNewPhone(standIns);
      const [firstPhotoPath = ''] = standIns.directoryPicker.bytesByPath.keys();
      standIns.directoryPicker.bytesByPath.delete(firstPhotoPath);
    },
  },
  'backup-damaged': {
    description: 'The backup’s manifest is truncated',
    prepareStandIns({ directoryPicker }) {
      directoryPicker.bytesByPath.set(MANIFEST_FILE_NAME, new TextEncoder().encode('{"format":"longlight-'));
    },
  },
} satisfies Record<string, Scenario>;
