import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { Card } from '@/components/Card';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { CurveLayer } from '@/components/charts/CurveLayer';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/units';
import { LightIntensityCard } from '@/features/light-intensity/LightIntensityCard';
import { SunAltitudeCard } from '@/features/sun-altitude/SunAltitudeCard';

import { altitudeCard, intensityCard, NEXT_MORNING_FRACTION } from '../support/chartCards';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { stepScrubArea } from '../support/scrubGestures';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(() => Promise.resolve()),
}));

/** Drags the 2-hour intensity chart through each of `minuteOffsets` from its start. */
function dragThroughMinutes(...minuteOffsets: number[]) {
  return intensityCard.dragChart(...minuteOffsets.map((minuteOffset) => minuteOffset / 120));
}

/** A render gives each child a new props object, so these change exactly when a card or chart renders. */
function listChildProps() {
  return [SunAltitudeCard, LightIntensityCard].flatMap((cardType) =>
    [Card, ChartFrame, CurveLayer].map(
      (childType) => screen.UNSAFE_getByType(cardType).findByType(childType).props,
    ),
  );
}

async function countRenderedParts(runAction: () => Promise<void>) {
  const previousProps = listChildProps();
  await runAction();
  return listChildProps().filter((props, index) => props !== previousProps[index]).length;
}

beforeEach(async () => {
  await renderApp({ route: '/golden-hour' });
  // The remote sun times arrive after a debounce.
  await advanceTime(SECOND_MS);
  selectionAsync.mockClear();
});

describe('the chart cursor', () => {
  it('is shared by both cards', async () => {
    await dragThroughMinutes(70);

    expect(altitudeCard.getChart()).toHaveAccessibilityValue({ text: /^19:25, Blue hour/ });
  });

  it('enters golden hour on the minute that Light times gives', async () => {
    await dragThroughMinutes(11.6);

    expect(altitudeCard.getChart()).toHaveAccessibilityValue({ text: /^18:27, Golden hour/ });
  });

  it('steps by one minute', async () => {
    await altitudeCard.dragChart(NEXT_MORNING_FRACTION);

    await altitudeCard.pressControl('One minute earlier');

    expect(altitudeCard.queryText('Wed 08:04')).toBeVisible();
  });

  it('cannot step before the start of the chart', () => {
    expect(screen.getByRole('button', { name: 'One minute earlier' })).toBeDisabled();
  });

  it('moves with a screen reader’s increment', async () => {
    await stepScrubArea('altitude-chart', 'increment');

    expect(altitudeCard.queryText('18:45')).toBeVisible();
  });

  it('returns to the current minute on "Now"', async () => {
    await dragThroughMinutes(70);

    await intensityCard.pressControl('Now');

    expect(altitudeCard.queryText('18:15')).toBeVisible();
  });

  it('returns to the start of golden hour on "Reset" on another date', async () => {
    await pressControl('Next day');
    await altitudeCard.dragChart(0.5);

    await altitudeCard.pressControl('Reset');

    expect(altitudeCard.getChart()).toHaveAccessibilityValue({ text: /^18:2[56], Golden hour/ });
  });

  it('follows the clock again once the clock reaches it', async () => {
    await dragThroughMinutes(1);

    await advanceTime(MINUTE_MS);
    await advanceTime(MINUTE_MS);

    expect(altitudeCard.queryText('18:17')).toBeVisible();
  });

  it('gives one haptic tick each at golden hour, sunset and blue hour', async () => {
    await dragThroughMinutes(5, 20, 30, 55, 70);

    expect(selectionAsync).toHaveBeenCalledTimes(3);
  });

  it('gives no haptic tick within a band', async () => {
    await dragThroughMinutes(2, 6, 10);

    expect(selectionAsync).not.toHaveBeenCalled();
  });
});

describe('a cursor outside the interval of a chart', () => {
  beforeEach(async () => {
    await altitudeCard.dragChart(NEXT_MORNING_FRACTION);
    await intensityCard.pressControl('Show Wed 08:05 on the chart');
  });

  it('centres that chart on request', () => {
    expect(intensityCard.getChart()).toHaveAccessibleName(/from Wed 07:05 to Wed 09:05/);
  });

  it('restores the default interval when it is reset', async () => {
    await altitudeCard.pressControl('Now');

    expect(intensityCard.getChart()).toHaveAccessibleName(/from 18:15 to 20:15/);
  });
});

describe('rendering', () => {
  it('renders no card or chart for a scrub', async () => {
    expect(await countRenderedParts(() => altitudeCard.dragChart(0.01, 0.3, NEXT_MORNING_FRACTION))).toBe(0);
  });

  it('renders no card or chart for a one-second tick', async () => {
    expect(await countRenderedParts(() => advanceTime(5 * SECOND_MS))).toBe(0);
  });

  it('renders both cards and charts when the minute changes', async () => {
    expect(await countRenderedParts(() => advanceTime(MINUTE_MS))).toBe(6);
  });
});
