import { colord } from 'colord';
import range from 'lodash/range';

import { DARK_PALETTE, LIGHT_PALETTE } from '../palettes';
import { blendColors, getScrimOpacity, getSkyColors, sampleGradient, SKY_STOP_OFFSETS } from '../skyColors';
import { TONE_COLORS } from '../tones';

const MIN_CONTRAST = 4.5;

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  it.each(['neutral', 'primary', 'blue', 'success', 'error'])(
    'has legible content on the %s container',
    (tone) => {
      const { container, content } = TONE_COLORS[tone];

      expect(colord(palette[container]).contrast(palette[content])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});

describe('getScrimOpacity', () => {
  it.each([0.3, 0.6, 0.8])(
    'keeps white text legible down to %d of the sky at every sun altitude',
    (textExtent) => {
      const contrasts = range(-20, 90, 0.5).flatMap((sunAltitudeDeg) => {
        const skyColors = getSkyColors(sunAltitudeDeg);
        const opacity = getScrimOpacity(skyColors, textExtent);
        return [0, textExtent / 2, textExtent].map((position) => {
          const background = blendColors(
            sampleGradient(SKY_STOP_OFFSETS, skyColors, position),
            DARK_PALETTE.ground,
            opacity,
          );
          return colord(background).contrast(DARK_PALETTE.onSky);
        });
      });

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});
