import type { ReactElement } from 'react';

import { LocationScreen } from '../location/LocationScreen';
import { AtmosphereContent } from './AtmosphereContent';

export function AtmosphereScreen(): ReactElement {
  return <LocationScreen>{(location) => <AtmosphereContent location={location} />}</LocationScreen>;
}
