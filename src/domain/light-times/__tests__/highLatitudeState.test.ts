import {
  LONDON,
  NORTH_POLE,
  REINE,
  REYKJAVIK,
  SVALBARD,
  TROMSO,
} from '../../../../dev/sample-data/locations';
import { createLightDay } from '../../../../test/support/createLightDay';
import { getCurrentHighLatitudeState, getHighLatitudeState } from '../highLatitudeState';

// Expected altitudes and times are from astronomy-engine.

const ST_PETERSBURG = { latitude: 59.94, longitude: 30.31, timeZone: 'Europe/Moscow' };

function getState(location, isoDate) {
  return getHighLatitudeState(createLightDay(location, isoDate));
}

describe('getHighLatitudeState', () => {
  it('is null in London in June', () => {
    expect(getState(LONDON, '2027-06-21')).toBeNull();
  });

  it('gives the start of a golden hour that begins after noon in polar night', () => {
    expect(getState(NORTH_POLE, '2027-03-10').message).toMatch(
      /below the horizon\. Golden hour starts at 17:/,
    );
  });

  it('describes the golden hour and the end of a polar day', () => {
    expect(getState(REINE, '2027-06-21')).toEqual({
      kind: 'polar-day',
      title: 'No sunset today (polar day)',
      message:
        'The sun dips to 1.4°, so golden hour runs through the night. The next sunset is on 18 Jul at 00:47.',
    });
  });

  it('reports no sunset on the day of the last sunrise before a polar day', () => {
    expect(getState(TROMSO, '2027-05-18').title).toBe('No sunset today (polar day)');
  });

  it.each([
    ['2027-05-19', 'The sun dips to the horizon'],
    ['2027-01-15', 'The sun barely clears the horizon'],
  ])('gives no negative altitude for a visible sun on %s', (isoDate, expectedText) => {
    expect(getState(TROMSO, isoDate).message).toContain(expectedText);
  });

  it('says why a polar day has no golden hour', () => {
    expect(getState(SVALBARD, '2027-06-21').message).toContain(
      'dips only to 11.6°, too high for golden hour until 3 Aug',
    );
  });

  it('describes a polar day that is golden throughout', () => {
    expect(getState(NORTH_POLE, '2027-03-25').message).toContain('the light stays golden');
  });

  it('describes the golden hour and the end of a polar night', () => {
    expect(getState(REINE, '2027-12-21')).toEqual({
      kind: 'polar-night',
      title: 'No sunrise (polar night)',
      message:
        'At noon the sun is 1.4° below the horizon, close enough for a golden sky. The next sunrise is on 3 Jan at 11:54.',
    });
  });

  it('says why a polar night has no golden hour', () => {
    expect(getState(SVALBARD, '2027-12-21').message).toContain(
      '11.6° below the horizon, too low for golden hour until 6 Feb',
    );
  });

  it('identifies a golden hour from sunrise to sunset', () => {
    expect(getState(REYKJAVIK, '2027-12-21').title).toBe('Golden hour all day');
  });

  it('says when blue hour returns after white nights without one', () => {
    expect(getState(REYKJAVIK, '2027-06-21').message).toContain('Blue hour returns on 14 Jul');
  });

  it('identifies the white nights of St Petersburg', () => {
    expect(getState(ST_PETERSBURG, '2027-06-21')).toMatchObject({
      title: 'White night',
      message: 'The sun sinks only to −6.6°, so the sky never gets dark.',
    });
  });
});

describe('getCurrentHighLatitudeState', () => {
  it.each([
    ['polar-day', '00:10'],
    ['white-night', '01:10'],
  ])('is %s at %s on the date after polar day, which ends at solar midnight', (expectedKind, isoTime) => {
    const nowMs = Date.parse(`2027-07-26T${isoTime}+02:00`);

    expect(getCurrentHighLatitudeState(createLightDay(TROMSO, '2027-07-26'), nowMs).kind).toBe(expectedKind);
  });
});
