import pickBy from 'lodash/pickBy';

import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import type { Manifest } from './manifest';

/** Applies `backedUp` to the settings that the user has not changed on this phone. */
export function mergeSettings(current: Settings, backedUp: Manifest['settings']): Settings {
  const changedSettings = pickBy(current, (value, key) => value !== DEFAULT_SETTINGS[key as keyof Settings]);
  return { ...current, ...backedUp, ...changedSettings };
}
