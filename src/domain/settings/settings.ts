import { z } from 'zod';

export const DEFAULT_SEARCH_SERVER_URL = 'https://nominatim.openstreetmap.org';
export const MAX_LEAD_MINUTES = 60;

/** Each field falls back to its default on its own, so one missing or corrupt value does not reset the others. */
export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean().catch(false),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Null follows the phone's locale. */
  units: z.enum(['metric', 'imperial']).nullable().catch(null),
  searchServerUrl: z.url({ protocol: /^https$/ }).catch(DEFAULT_SEARCH_SERVER_URL),
  keepAwake: z.boolean().catch(false),
  mapLayer: z.enum(['standard', 'satellite']).catch('standard'),
  exposureAperture: z.number().min(0.7).max(64).catch(8),
  /** Null selects the lowest ISO that keeps the exposure within 30 s. */
  exposureIso: z.number().min(25).max(409_600).nullable().catch(null),
  notifyGolden: z.boolean().catch(false),
  notifyMorningGolden: z.boolean().catch(false),
  notifySunset: z.boolean().catch(false),
  notifyRest: z.boolean().catch(false),
  leadMinutes: z.int().min(0).max(MAX_LEAD_MINUTES).catch(15),
  /** Null follows the active location. */
  reminderSpotId: z.string().nullable().catch(null),
  /** Null follows the active location. */
  widgetSpotId: z.string().nullable().catch(null),
  lastBackupAtMs: z.number().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
