import * as fc from 'fast-check';

import {
  LISBON,
  LISBON_EVENING,
  LONDON,
  NORTH_POLE,
  REYKJAVIK,
  SVALBARD,
  TROMSO,
} from '../../../../dev/sample-data/locations';
import {
  coordinatesArbitrary,
  PROPERTY_SEED,
  timestampArbitrary,
} from '../../../../test/support/arbitraries';
import { createPlanningInput } from '../../../../test/support/planningInputs';
import { addTimeZone } from '../../location/location';
import { DAY_MS } from '../../time/units';
import { buildWidgetTimeline } from '../buildWidgetTimeline';
import { findWidgetContent } from '../widgetTimeline';

/** Returns what a widget shows at `shownAt`, from the timeline that the app built at `builtAt`. */
function getContent(location, builtAt, shownAt = builtAt) {
  return findWidgetContent(
    buildWidgetTimeline(createPlanningInput(location), Date.parse(builtAt)),
    Date.parse(shownAt),
  );
}

function joinColumns(columns) {
  return columns.map(({ label, value }) => `${label} ${value}`);
}

function assertForEveryTimeline(checkTimeline) {
  const property = fc.property(coordinatesArbitrary, timestampArbitrary, (coordinates, nowMs) => {
    const input = createPlanningInput({ ...addTimeZone(coordinates), name: 'Anywhere' });
    checkTimeline(buildWidgetTimeline(input, nowMs), nowMs);
  });
  fc.assert(property, { seed: PROPERTY_SEED });
}

describe('widget timeline', () => {
  it('counts down to the start of golden hour', () => {
    expect(getContent(LISBON, LISBON_EVENING).lightHeadline).toMatchObject({
      clockText: '18:27–19:19',
      countdown: { label: 'Golden hour in' },
    });
  });

  it.each([
    ['18:41', 'Golden hour ends in'],
    ['19:25', 'Blue hour ends in'],
    ['23:00', 'Golden hour in'],
  ])('at %s shows "%s" without the app', (localTime, label) => {
    const content = getContent(LISBON, LISBON_EVENING, `2027-10-12T${localTime}+01:00`);

    expect(content.lightHeadline.countdown.label).toBe(label);
  });

  it('lists the next three events', () => {
    const content = getContent(LISBON, '2027-10-12T18:41+01:00');

    expect(joinColumns(content.upcomingColumns)).toEqual(['Sunset 19:03', 'Blue hour 19:19', 'Dark 20:31']);
  });

  it('shows the next event at 16:19 after a 16:05 sunset', () => {
    const getSunHeadline = (shownAt) => getContent(LONDON, '2027-11-18T09:00Z', shownAt).sunHeadline;

    expect(getSunHeadline('2027-11-20T16:00Z')).toMatchObject({ title: 'Sunset', clockText: '16:05' });
    expect(getSunHeadline('2027-11-20T16:19Z')).toMatchObject({ title: 'Sunrise' });
  });

  it('follows the wall clock across a DST change', () => {
    const tyrol = { name: 'Tyrol', latitude: 47.49, longitude: 12.06, timeZone: 'Europe/Vienna' };

    expect(getContent(tyrol, '2025-10-24T12:00Z', '2025-10-27T12:00Z').sunSummary).toBe('Sunset 17:02');
  });

  it('moves the day times to tomorrow once blue hour is over', () => {
    expect(getContent(LISBON, '2027-10-12T21:00+01:00').dayColumns[0]).toEqual({
      label: 'Wed',
      value: '13 Oct',
    });
  });

  it('marks a sunset after midnight in the day times', () => {
    expect(joinColumns(getContent(REYKJAVIK, '2014-06-21T12:00Z').dayColumns)).toContain(
      'Sunset +1 day 00:04',
    );
  });

  it('asks for a place when there is no location', () => {
    const nowMs = Date.parse(LISBON_EVENING);

    expect(findWidgetContent(buildWidgetTimeline(null, nowMs), nowMs + 30 * DAY_MS).status).toBe(
      'no-location',
    );
  });

  it('shows sun times for exactly 14 days anywhere on Earth', () => {
    assertForEveryTimeline((timeline, nowMs) => {
      const statuses = [0, 14 * DAY_MS - 1, 14 * DAY_MS].map(
        (elapsedMs) => findWidgetContent(timeline, nowMs + elapsedMs).status,
      );

      expect(statuses).toEqual(['ready', 'ready', 'expired']);
    });
  });

  it('replaces each entry before its countdowns reach zero', () => {
    assertForEveryTimeline(({ entries }) => {
      const staleEntries = entries
        .slice(0, -1)
        .filter(({ content }, index) =>
          [content.lightHeadline, content.sunHeadline].some(
            ({ countdown }) => countdown && countdown.endMs < entries[index + 1].startMs,
          ),
        );

      expect(staleEntries).toEqual([]);
    });
  });

  it('stays far below the 400 entries at which WidgetKit fails', () => {
    assertForEveryTimeline(({ entries }) => expect(entries.length).toBeLessThan(150));
  });
});

describe('widget timeline at high latitudes', () => {
  it('shows polar day with the date of the next sunset', () => {
    const kuusamo = { name: 'Kuusamo', latitude: 65.96, longitude: 29.19, timeZone: 'Europe/Helsinki' };

    expect(getContent(kuusamo, '2015-06-16T12:00Z').upcomingColumns).toEqual([
      { label: 'No sunset today (polar day)', value: 'Next sunset 30 Jun' },
    ]);
  });

  it('has no countdown in a polar day without golden hour', () => {
    expect(getContent(SVALBARD, '2027-06-21T12:00Z').lightHeadline).toEqual({
      title: 'Polar day',
      clockText: 'No sunset',
    });
  });

  it('shows golden hour together with polar night', () => {
    const kiruna = { name: 'Kiruna', latitude: 67.86, longitude: 20.23, timeZone: 'Europe/Stockholm' };

    expect(getContent(kiruna, '2018-12-18T10:00Z')).toMatchObject({
      lightHeadline: { title: 'Golden hour', clockText: '09:33–13:38' },
      sunHeadline: { title: 'Polar night' },
    });
  });

  it('enters polar day without the app', () => {
    expect(getContent(TROMSO, '2027-05-12T12:00Z', '2027-05-24T12:00Z').sunHeadline.title).toBe('Polar day');
  });

  it('has no countdown in a golden hour of several weeks', () => {
    expect(getContent(NORTH_POLE, '2027-09-12T12:00Z').lightHeadline).toEqual({
      title: 'Golden hour',
      clockText: 'All day',
    });
  });
});
