import { type ReactElement, useMemo } from 'react';

import { IN_PROGRESS_READING } from '@/domain/light-times/heroRings';
import { getCurrentHighLatitudeState } from '@/domain/light-times/highLatitudeState';
import type { LightDay } from '@/domain/light-times/lightTimeline';
import { buildLiveHero } from '@/domain/light-times/liveHero';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { Countdown } from '@/features/countdown/Countdown';
import { useLastTransitionMs } from '@/state/hooks/useLightDay';

import { CountdownRing } from './CountdownRing';
import { HeroFrame } from './HeroFrame';
import { HeroRing } from './HeroRing';

export function LiveHero({ location, today }: { location: ZonedCoordinates; today: LightDay }): ReactElement {
  const transitionMs = useLastTransitionMs(today.timeline);
  const hero = useMemo(() => buildLiveHero(today, transitionMs), [today, transitionMs]);
  const highLatitudeState = useMemo(
    () => getCurrentHighLatitudeState(today, transitionMs),
    [today, transitionMs],
  );

  return (
    <HeroFrame
      location={location}
      title={hero.title}
      value={<Countdown targetMs={hero.targetMs} />}
      caption={hero.caption}
      badge={hero.badge}
      highLatitudeState={highLatitudeState}
    >
      {hero.rings.map(({ targetMs, ...caption }) =>
        targetMs !== null ? (
          <CountdownRing key={caption.accent} caption={caption} targetMs={targetMs} />
        ) : (
          <HeroRing key={caption.accent} caption={caption} reading={IN_PROGRESS_READING} />
        ),
      )}
    </HeroFrame>
  );
}
