import capitalize from 'lodash/capitalize';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { DayHalf } from '../solar';
import { formatClockTime } from '../time/formatClockTime';
import {
  type BandPeriod,
  findBandPeriod,
  findHalfDayBandPeriod,
  getPeriodKind,
  LIGHT_BAND_LABELS,
} from './bandPeriods';
import { DAY_HALF_LABELS, DAY_HALVES, describeHorizonEvent } from './dayHalves';
import {
  ABSENT_READING,
  getDurationReading,
  type RingAccent,
  type RingCaption,
  type RingReading,
} from './heroRings';
import type { LightDay } from './lightTimeline';
import {
  describeInstant,
  describePeriod,
  formatDayMonth,
  formatPeriodDuration,
  joinTimeText,
} from './timeText';

interface PlannedHeadline {
  /** "Evening golden hour" */
  title: string;
  /** "18:27", "6:27 PM", "11 Aug" or "26 days" */
  value: string;
  /** "until 19:19" */
  caption: string;
}

export interface PlannedRing extends RingCaption {
  reading: RingReading;
  /** Of the ring's period, which is on a later date if none occurs on this one. */
  startMs: number;
}

export interface PlannedHero extends PlannedHeadline {
  /** "Sunset 19:03". Null on a day without the event. */
  badge: string | null;
  /** In time order. */
  rings: PlannedRing[];
}

const MAX_RING_COUNT = 3;

const RING_ACCENTS: Record<'golden' | 'blue', Record<DayHalf, RingAccent>> = {
  golden: { morning: 'gold', evening: 'orange' },
  blue: { morning: 'blue', evening: 'blue' },
};

function buildPeriodHeadline(period: BandPeriod, day: LightDay): PlannedHeadline {
  const label = LIGHT_BAND_LABELS[period.band];
  const kind = getPeriodKind(period);
  const startDate = formatDayMonth(period.startMs, day);
  if (kind === 'multi-day') {
    const caption = `from ${startDate} to ${formatDayMonth(period.endMs, day)}`;
    return { title: `${label} lasts`, value: formatPeriodDuration(period), caption };
  }

  const start = describeInstant(period.startMs, day);
  const end = describeInstant(period.endMs, day);
  return {
    title: capitalize(`${kind} ${label}`),
    value: start.value,
    caption: start.note ? `on ${startDate}, until ${end.value}` : `until ${joinTimeText(end)}`,
  };
}

function buildHeadline(day: LightDay, half: DayHalf): PlannedHeadline {
  const golden = findHalfDayBandPeriod(day, 'golden', half);
  if (golden.occurs) return buildPeriodHeadline(golden.period, day);

  const blue = findHalfDayBandPeriod(day, 'blue', half);
  if (blue.occurs) return buildPeriodHeadline(blue.period, day);

  return {
    title: 'Next golden hour',
    value: formatDayMonth(golden.period.startMs, day),
    caption: `at ${formatClockTime(golden.period.startMs, day.clockFormat)}`,
  };
}

/** Returns a ring for each of the day's periods of `band`, or one ring that says when the next period is. */
function buildBandRings(day: LightDay, band: 'golden' | 'blue'): PlannedRing[] {
  const occurrences = uniqBy(
    DAY_HALVES.map((half) => ({ half, ...findHalfDayBandPeriod(day, band, half) })).filter(
      ({ occurs }) => occurs,
    ),
    ({ period }) => period.startMs,
  );
  if (occurrences.length === 0) {
    const { startMs } = findBandPeriod(day.timeline, band, day.sunDay.endMs);
    const time = { value: `next ${formatDayMonth(startMs, day)}`, note: null };
    return [
      {
        label: LIGHT_BAND_LABELS[band],
        accent: RING_ACCENTS[band].morning,
        time,
        reading: ABSENT_READING,
        startMs,
      },
    ];
  }
  return occurrences.map(({ half, period }) => ({
    label: occurrences.length === 1 ? LIGHT_BAND_LABELS[band] : `${DAY_HALF_LABELS[half]} ${band}`,
    accent: RING_ACCENTS[band][half],
    time: describePeriod(period, day),
    reading: getDurationReading(period),
    startMs: period.startMs,
  }));
}

/** An ordinary day has four periods. The blue hour of the other half, which is first or last, is then omitted. */
function buildRings(day: LightDay, half: DayHalf): PlannedRing[] {
  const rings = sortBy([...buildBandRings(day, 'golden'), ...buildBandRings(day, 'blue')], 'startMs');
  return half === 'morning' ? rings.slice(0, MAX_RING_COUNT) : rings.slice(-MAX_RING_COUNT);
}

/** Returns the hero of a date other than today, with times and durations in place of countdowns. */
export function buildPlannedHero(day: LightDay, half: DayHalf): PlannedHero {
  return {
    ...buildHeadline(day, half),
    badge: describeHorizonEvent(day, half),
    rings: buildRings(day, half),
  };
}
