import { createProductionDependencies } from '@/createProductionDependencies';

import { createStandIns, toAppDependencies } from '../../dev/stand-ins/createStandIns';
import { openMemoryDatabase } from '../support/openMemoryDatabase';

// jest-expo has no mock of these native modules.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name) => (name === 'CountdownNotification' ? {} : expo.requireNativeModule(name)),
  };
});
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: () => ({}), createLiveActivity: () => ({}) }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe('createProductionDependencies', () => {
  it('loads an adapter for every stand-in', () => {
    const expectedNames = Object.keys(toAppDependencies(createStandIns(openMemoryDatabase))).sort();

    expect(Object.keys(createProductionDependencies()).sort()).toEqual(expectedNames);
  });

  it('has no map view in a build without a key', () => {
    expect(createProductionDependencies().MapView).toBeNull();
  });
});
