import * as fc from 'fast-check';

import { LISBON, NORTH_POLE, REINE, REYKJAVIK, SVALBARD } from '../../../../dev/sample-data/locations';
import {
  coordinatesArbitrary,
  PROPERTY_SEED,
  timestampArbitrary,
} from '../../../../test/support/arbitraries';
import { createLightDay } from '../../../../test/support/createLightDay';
import { addTimeZone } from '../../location/location';
import { getLocalIsoDate, getLocalTimestampMs } from '../../time/isoDate';
import { findLastTransitionMs } from '../lightTimeline';
import { buildLiveHero } from '../liveHero';
import { joinTimeText } from '../timeText';

// Expected times are from astronomy-engine.

function buildHeroAt(location, isoDate, isoTime) {
  return buildLiveHero(
    createLightDay(location, isoDate),
    getLocalTimestampMs(isoDate, isoTime, location.timeZone),
  );
}

function listRingCaptions(hero) {
  return hero.rings.map(({ label, time }) => `${label} ${joinTimeText(time)}`);
}

describe('buildLiveHero on an ordinary day', () => {
  it.each([
    ['00:30', 'Blue hour starts in', 'at 07:16 · lasts 10 min', 'Sunrise 07:42'],
    ['07:20', 'Blue hour ends in', 'at 07:26 · then golden hour', 'Sunrise 07:42'],
    ['07:30', 'Sunrise in', 'at 07:42 · 99° E', 'Golden hour now'],
    ['08:00', 'Golden hour ends in', 'at 08:18', 'Sunset 19:03'],
    ['18:15', 'Golden hour starts in', 'at 18:27 · lasts 52 min', 'Sunset 19:03'],
    ['18:45', 'Sunset in', 'at 19:03 · 261° W', 'Golden hour now'],
    ['19:10', 'Golden hour ends in', 'at 19:19 · then blue hour', 'Sunrise 07:43'],
    ['19:25', 'Blue hour ends in', 'at 19:30', 'Sunrise 07:43'],
    ['22:00', 'Blue hour starts in', 'tomorrow at 07:17 · lasts 10 min', 'Sunrise 07:43'],
  ])('at %s has the headline "%s"', (isoTime, title, caption, badge) => {
    expect(buildHeroAt(LISBON, '2027-10-12', isoTime)).toMatchObject({ title, caption, badge });
  });

  it.each([
    ['before dawn', '06:00', ['Blue hour 07:16–07:26', 'Golden starts 07:26', 'Golden ends 08:18']],
    ['in morning blue hour', '07:20', ['Blue ends 07:26', 'Golden starts 07:26', 'Golden ends 08:18']],
    [
      'in morning golden hour',
      '08:00',
      ['Golden hour since 07:26', 'Golden ends 08:18', 'Blue hour 19:19–19:30'],
    ],
    ['at midday', '12:00', ['Golden starts 18:27', 'Golden ends 19:19', 'Blue hour 19:19–19:30']],
    [
      'in evening golden hour',
      '18:45',
      ['Golden hour since 18:27', 'Golden ends 19:19', 'Blue hour 19:19–19:30'],
    ],
    [
      'in evening blue hour',
      '19:25',
      ['Blue ends 19:30', 'Golden starts 07:27 (tomorrow)', 'Golden ends 08:19 (tomorrow)'],
    ],
  ])('has its rings in time order %s', (_description, isoTime, expectedCaptions) => {
    expect(listRingCaptions(buildHeroAt(LISBON, '2027-10-12', isoTime))).toEqual(expectedCaptions);
  });
});

describe('buildLiveHero at high latitudes', () => {
  it('marks a sunset after midnight', () => {
    expect(buildHeroAt(REYKJAVIK, '2027-06-21', '15:00').badge).toBe('Sunset 00:04 (+1 day)');
  });

  it('keeps a golden hour that started before midnight', () => {
    expect(listRingCaptions(buildHeroAt(REINE, '2027-06-22', '02:00'))).toEqual([
      'Golden hour since 22:29 (yesterday)',
      'Golden ends 03:50',
      'Blue hour 00:43–01:46 (2 Aug)',
    ]);
  });

  it('counts down a golden hour that spans noon in polar night', () => {
    expect(buildHeroAt(REINE, '2027-12-21', '11:00')).toMatchObject({
      title: 'Golden hour ends in',
      caption: 'at 14:05 · then blue hour',
      badge: null,
    });
  });

  it('gives the date of a golden hour that is weeks ahead', () => {
    expect(buildHeroAt(SVALBARD, '2027-06-21', '12:00').caption).toBe('3 Aug at 00:24 · lasts 1 h 22 min');
  });

  it('gives both dates of a golden hour that lasts for weeks', () => {
    const [startRing, endRing] = buildHeroAt(NORTH_POLE, '2027-03-25', '12:00').rings;

    expect([startRing.time.note, endRing.time.note]).toEqual(['10 Mar', '5 Apr']);
  });
});

describe('buildLiveHero at any location and time', () => {
  function assertForAnyInstant(checkInstant) {
    const property = fc.property(
      coordinatesArbitrary.map(addTimeZone),
      timestampArbitrary,
      (location, nowMs) =>
        checkInstant(createLightDay(location, getLocalIsoDate(nowMs, location.timeZone)), nowMs),
    );
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 200 });
  }

  it('counts down to a future event that no ring precedes', () => {
    assertForAnyInstant((today, nowMs) => {
      const { targetMs, rings } = buildLiveHero(today, nowMs);

      expect(targetMs).toBeGreaterThan(nowMs);
      expect(rings.filter((ring) => ring.targetMs !== null && ring.targetMs < targetMs)).toEqual([]);
    });
  });

  it('equals the hero of the last transition', () => {
    assertForAnyInstant((today, nowMs) => {
      const transitionMs = findLastTransitionMs(today.timeline, nowMs);

      expect(buildLiveHero(today, transitionMs)).toEqual(buildLiveHero(today, nowMs));
    });
  });
});
