import { TROMSO } from '../../dev/sample-data/locations';
import { altitudeCard, NEXT_MORNING_FRACTION } from '../support/chartCards';
import { pressControl, renderApp } from '../support/renderApp';

const route = '/golden-hour';

describe('the sun altitude card', () => {
  it('labels every band, the horizon and civil twilight', async () => {
    await renderApp({ route });

    expect(altitudeCard.listChartLabels()).toEqual(
      expect.arrayContaining([
        'Daylight',
        'Golden hour',
        'Blue hour',
        'Nautical',
        'Astronomical',
        'Night',
        'Horizon',
        'Civil',
      ]),
    );
  });

  it('has a spoken summary of the next 24 hours', async () => {
    await renderApp({ route });

    expect(altitudeCard.getChart()).toHaveAccessibleName(
      /^Sun altitude from 18:15 to Wed 18:15\..* Golden hour at 18:27\. Blue hour at 19:19\./,
    );
  });

  it('reads out the time, phase, altitude, direction, shadow and lux at the cursor', async () => {
    await renderApp({ route, scenario: 'offline' });

    await altitudeCard.dragChart(NEXT_MORNING_FRACTION);

    for (const expectedText of [
      'Wed 08:05',
      'Golden hour',
      '3.3°',
      '103° ESE',
      '17× height',
      'Light if clear',
      /^7,[34]00 lux$/,
    ]) {
      expect(altitudeCard.queryText(expectedText)).toBeVisible();
    }
  });

  it('shows the clock times of blue hour on the Dusk axis', async () => {
    await renderApp({ route });

    await altitudeCard.pressControl('Dusk', 'radio');

    expect(altitudeCard.listChartLabels()).toEqual(expect.arrayContaining(['19:19', '19:30']));
  });

  it('moves the cursor to the next sunrise when Dawn is selected in the evening', async () => {
    await renderApp({ route });

    await altitudeCard.pressControl('Dawn', 'radio');

    expect(altitudeCard.getChart()).toHaveAccessibilityValue({
      text: /^Wed 07:4\d, Golden hour, altitude −0\.[789]°/,
    });
  });

  it('returns to the 24 h range when "Now" is outside Dawn', async () => {
    await renderApp({ route });
    await altitudeCard.pressControl('Dawn', 'radio');

    await altitudeCard.pressControl('Now');

    expect(altitudeCard.getChart()).toHaveAccessibleName(/from 18:15 to Wed 18:15/);
  });

  it('starts at the evening golden hour on another date', async () => {
    await renderApp({ route, now: '2027-10-11T09:00:00Z' });

    await pressControl('Next day');

    expect(altitudeCard.getChart()).toHaveAccessibilityValue({ text: /^18:27, Golden hour/ });
  });

  it('reads out the sunrise of each date while Dawn is selected', async () => {
    await renderApp({ route });
    await altitudeCard.pressControl('Dawn', 'radio');

    await pressControl('Next day');

    expect(altitudeCard.getChart()).toHaveAccessibilityValue({ text: /^07:4\d, Golden hour/ });
  });

  it('explains why there is no dusk under the midnight sun', async () => {
    await renderApp({ route, position: TROMSO, now: '2027-06-21T10:00:00Z' });

    await altitudeCard.pressControl('Dusk', 'radio');

    expect(altitudeCard.queryText(/^No sunset: the sun stays up/)).toBeVisible();
  });

  it('draws both ridges of the active spot', async () => {
    await renderApp({ route, scenario: 'ridge', now: '2027-10-15T04:00:00Z' });

    expect(altitudeCard.listChartLabels()).toEqual(expect.arrayContaining(['Ridge 24°', 'Ridge 10°']));
  });
});
