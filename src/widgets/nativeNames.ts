/** Identifiers that `app.config.ts` compiles into the native projects and that the app uses at run time. */
export const URL_SCHEME = 'longlight';
export const SUN_WIDGET_NAME = 'SunWidget';
