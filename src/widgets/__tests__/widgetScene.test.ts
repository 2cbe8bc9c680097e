import { colord } from 'colord';
import range from 'lodash/range';

import { DARK_PALETTE } from '@/theme/palettes';

import { getWidgetScene } from '../widgetScene';

describe('widget scene', () => {
  it('keeps 4.5:1 contrast for white text in the upper two thirds of the sky at every altitude', () => {
    const contrasts = range(-90, 91)
      .flatMap((altitudeDeg) => getWidgetScene(altitudeDeg).skyColors.slice(0, 5))
      .map((skyColor) => colord(skyColor).contrast(DARK_PALETTE.onSky));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it('has no sun below the horizon', () => {
    expect(getWidgetScene(-2)).not.toHaveProperty('sun');
  });
});
