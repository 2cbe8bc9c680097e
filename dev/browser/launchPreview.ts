import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import { appStateLifecycleService } from '@/services/lifecycle/appStateLifecycleService';
import type { AppDependencies } from '@/state/AppDependencies';

import type { ScenarioName } from '../scenarios';
import { prepareLaunch } from '../scenarios/prepareLaunch';
import { createStandIns, type StandIns, toAppDependencies } from '../stand-ins/createStandIns';
import { connectBrowserFiles } from './connectBrowserFiles';
import { readLaunchOptions } from './readLaunchOptions';

export interface PreviewLaunch {
  standIns: StandIns;
  dependencies: AppDependencies;
  scenario: ScenarioName | null;
  query: URLSearchParams;
}

export async function launchPreview(query: URLSearchParams): Promise<PreviewLaunch> {
  const options = readLaunchOptions(query);
  const standIns = options.scenario
    ? createStandIns(() => openDatabaseAsync(':memory:'))
    : createStandIns(() => openDatabaseAsync('longlight.db'), AsyncStorage);

  await connectBrowserFiles(standIns, { isPersistent: options.scenario === null });
  await prepareLaunch(standIns, options);
  appStateLifecycleService.subscribeToForeground(standIns.device.setForeground);
  // The browser console and the e2e flows control the stand-ins through this global.
  Object.assign(window, { standIns });

  return { standIns, dependencies: toAppDependencies(standIns), scenario: options.scenario, query };
}
