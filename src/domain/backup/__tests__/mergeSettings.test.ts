import { DEFAULT_SETTINGS } from '../../settings/settings';
import { mergeSettings } from '../mergeSettings';

describe('mergeSettings', () => {
  it('restores a setting that still has its default', () => {
    expect(mergeSettings(DEFAULT_SETTINGS, { appearance: 'dark' }).appearance).toBe('dark');
  });

  it('keeps a setting that the user changed on this phone', () => {
    expect(
      mergeSettings({ ...DEFAULT_SETTINGS, appearance: 'light' }, { appearance: 'dark' }).appearance,
    ).toBe('light');
  });
});
