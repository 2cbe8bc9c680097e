import { fireEvent, screen, within } from '@testing-library/react-native';

import { ChartLabel } from '@/components/charts/ChartLabel';

import { advanceTime } from './renderApp';
import { dragScrubArea } from './scrubGestures';

/** Returns queries and actions for one chart card. Both cards have a "24 h" range and a "Now" button. */
function createCardDriver(cardTestID: string, chartTestID: string) {
  const getQueries = () => within(screen.getByTestId(cardTestID));
  return {
    queryText: (text: string | RegExp) => getQueries().queryByText(text),
    getChart: () => screen.getByTestId(chartTestID),
    listChartLabels: () =>
      getQueries()
        .UNSAFE_getAllByType(ChartLabel)
        .map((label) => label.props.text),
    dragChart: (...fractions: number[]) => dragScrubArea(chartTestID, ...fractions),
    async pressControl(name: string | RegExp, role = 'button') {
      fireEvent.press(getQueries().getByRole(role, { name }));
      await advanceTime();
    },
  };
}

export const altitudeCard = createCardDriver('sun-altitude-card', 'altitude-chart');
export const intensityCard = createCardDriver('light-intensity-card', 'intensity-chart');

/** The position of 08:05 on Wednesday in a 24-hour chart that starts at `LISBON_EVENING`. */
export const NEXT_MORNING_FRACTION = (13 * 60 + 50) / (24 * 60);
