import { activeLocationSchema } from '@/domain/location/location';
import { settingsSchema } from '@/domain/settings/settings';

import { defineStoredValue } from './storedValue';

export const storedSettings = defineStoredValue('settings/v1', settingsSchema);
export const storedActiveLocation = defineStoredValue('active-location/v1', activeLocationSchema);
