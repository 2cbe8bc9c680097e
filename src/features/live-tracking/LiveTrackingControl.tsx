import type { ReactElement } from 'react';

import { getLocationKey } from '@/domain/location/coordinates';
import type { ActiveLocation } from '@/domain/location/location';
import { useAppStore } from '@/state/AppContext';
import { ThemeProvider } from '@/theme';

import { LiveSessionCard } from './LiveSessionCard';
import { StartTrackingButton } from './StartTrackingButton';

/** A session keeps its own location, so it stays visible when the active `location` changes. */
export function LiveTrackingControl({ location }: { location: ActiveLocation }): ReactElement {
  const session = useAppStore('liveSession', (state) => state.session);
  const isTrackingLocation =
    session !== null && getLocationKey(session.location) === getLocationKey(location);
  return (
    <>
      {session && (
        <ThemeProvider colorScheme="dark">
          <LiveSessionCard session={session} />
        </ThemeProvider>
      )}
      {!isTrackingLocation && <StartTrackingButton location={location} replacesSession={session !== null} />}
    </>
  );
}
