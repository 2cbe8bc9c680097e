import noop from 'lodash/noop';

import { listSunsetScoreRecords } from '@/domain/scoring/sunsetScoreRecord';

import type { AppRuntime } from '../createAppRuntime';
import type { Unsubscribe } from './unsubscribe';

/**
 * Stores the sunset scores of each fetched forecast. Later dates are included, since the user may take a photo
 * on a day on which the app is not opened.
 */
export function startSunsetScoreRecording({ stores }: AppRuntime): Unsubscribe {
  return stores.forecasts.subscribe(({ latestResults }, previous) => {
    if (latestResults === previous.latestResults) return;

    const { remoteByKey } = stores.sunTimes.getState();
    const records = latestResults.flatMap(({ location, forecast }) =>
      listSunsetScoreRecords(location, forecast, remoteByKey),
    );
    // A failed write is repeated with the next forecast.
    stores.sunsetScores.getState().saveScores(records).catch(noop);
  });
}
