import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/time/units';

import { NEW_YORK, REYKJAVIK } from '../../dev/sample-data/locations';
import { getHeroQueries, getLightTimeLabel } from '../support/goldenHourQueries';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

// Expected times are from astronomy-engine.

function renderGoldenHour(latitude: number, longitude: number, now: string, prepareStandIns?) {
  return renderApp({ route: '/golden-hour', position: { latitude, longitude }, now, prepareStandIns });
}

async function readLightTime(half: 'Morning' | 'Evening', title: string) {
  await pressControl(half, 'radio');
  const [, timeText] = getLightTimeLabel(title).split(', ');
  return timeText;
}

async function readSunriseAndSunset() {
  return [await readLightTime('Morning', 'Sunrise'), await readLightTime('Evening', 'Sunset')];
}

describe('dates and zones on Golden Hour', () => {
  it('shows the new day just after midnight', async () => {
    await renderGoldenHour(56, 35, '2020-10-09T00:41:00+03:00');

    expect(screen.getByText('Today, Fri 9 Oct')).toBeVisible();
    expect(await readSunriseAndSunset()).toEqual(['07:00', '17:54']);
  });

  it('counts down to the local sunset after the UTC date has advanced', async () => {
    await renderGoldenHour(39, -94, '2019-05-03T19:20:00-05:00');

    expect(getLightTimeLabel('Sunset')).toMatch(/^Sunset, 20:11, .*, in 51 min$/);
  });

  it('requests the local date after the UTC date has advanced', async () => {
    const { standIns } = await renderGoldenHour(39, -94, '2019-05-03T19:20:00-05:00');

    await advanceTime(SECOND_MS);

    const requests = standIns.network.requests.filter((request) => request.serviceName === 'sunTimes');
    expect(requests.map(({ url }) => url.searchParams.get('date'))).toEqual(['2019-05-03']);
  });

  it('keeps sunrise and sunset on one date across the date line', async () => {
    await renderGoldenHour(-44, -176.58, '2024-06-12T12:00:00+12:45');

    expect(screen.getByText('Today, Wed 12 Jun')).toBeVisible();
    expect(await readSunriseAndSunset()).toEqual(['08:03', '16:59']);
  });

  it('uses the offset of the selected date after a clock change', async () => {
    await renderGoldenHour(47.49, 12.06, '2025-10-24T12:00:00+02:00');

    await pressControl('Next day');
    await pressControl('Next day');
    await pressControl('Next day');

    expect(screen.getByText('Mon 27 Oct 2025')).toBeVisible();
    expect(await readLightTime('Evening', 'Sunset')).toBe('17:02');
  });

  it('follows the date and zone of a location that is a day behind the phone', async () => {
    await renderGoldenHour(
      NEW_YORK.latitude,
      NEW_YORK.longitude,
      '2024-12-28T01:40:00+01:00',
      ({ device }) => {
        device.locale.timeZone = 'Europe/Paris';
      },
    );

    expect(screen.getByText('Today, Fri 27 Dec')).toBeVisible();
    expect(screen.getByText('19:40 New York time · 6 h behind')).toBeVisible();
    expect(await readSunriseAndSunset()).toEqual(['07:19', '16:36']);
  });
});

describe('high latitudes on Golden Hour', () => {
  it('marks a sunset after midnight "+1 day"', async () => {
    await renderGoldenHour(REYKJAVIK.latitude, REYKJAVIK.longitude, '2014-06-21T12:00:00Z');

    expect(await readSunriseAndSunset()).toEqual(['02:55', '00:04 (+1 day)']);
  });

  it('still counts down to a 00:04 sunset at 00:01', async () => {
    await renderGoldenHour(REYKJAVIK.latitude, REYKJAVIK.longitude, '2014-06-22T00:01:00Z');

    expect(screen.getByText('Sunset in')).toBeVisible();
    expect(getHeroQueries().getByRole('timer')).toHaveTextContent(/^(2m 5|3m 0)\ds$/);
  });

  it('finds the midnight sun south of the Arctic Circle', async () => {
    await renderGoldenHour(65.96, 29.19, '2015-06-16T12:00:00+03:00');

    expect(screen.getByText('No sunset today (polar day)')).toBeVisible();
    expect(screen.getByText(/The next sunset is on 30 Jun/)).toBeVisible();
  });

  it.each(['1970-01-01T00:00:01+00:00', '2024-06-11T00:00:00-05:00'])(
    'derives nothing from the placeholder sunset %s in a response',
    async (placeholder) => {
      const body = JSON.stringify({ tzid: 'America/Resolute', sunrise: placeholder, sunset: placeholder });
      await renderGoldenHour(74.7, -94.83, '2024-06-11T12:00:00-05:00', ({ network }) => {
        network.behaviors.sunTimes = { status: 200, body };
      });

      await advanceTime(SECOND_MS);

      expect(screen.getByText('No sunset today (polar day)')).toBeVisible();
      expect(await readLightTime('Evening', 'Sunset')).toMatch(/^None/);
    },
  );

  it('lists golden hour between two blue hours in polar night', async () => {
    await renderGoldenHour(67.86, 20.23, '2018-12-18T08:00:00+01:00');

    expect(screen.getByText('No sunrise (polar night)')).toBeVisible();
    expect(await readLightTime('Morning', 'Blue hour')).toBe('08:54–09:33');
    expect(await readLightTime('Morning', 'Golden hour')).toBe('09:33–13:38');
    expect(await readLightTime('Evening', 'Blue hour')).toBe('13:38–14:17');
  });
});
