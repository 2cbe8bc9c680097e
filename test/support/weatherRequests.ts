import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { StandIns } from '../../dev/stand-ins/createStandIns';
import { advanceTime } from './renderApp';

export function listWeatherRequests({ network }: StandIns) {
  return network.requests.filter(({ serviceName }) => serviceName === 'weather');
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}
