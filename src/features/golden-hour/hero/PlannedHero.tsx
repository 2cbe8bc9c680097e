import { type ReactElement, useMemo } from 'react';

import { Text } from '@/components/Text';
import { getHighLatitudeState } from '@/domain/light-times/highLatitudeState';
import type { LightDay } from '@/domain/light-times/lightTimeline';
import { buildPlannedHero } from '@/domain/light-times/plannedHero';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { useSelectedDayHalf } from '@/state/hooks/useLightDay';

import { HeroFrame } from './HeroFrame';
import { HeroRing } from './HeroRing';

/** Sets the digits of `text` large, and the meridiem, month or unit after them smaller. */
function HeadlineValue({ text }: { text: string }): ReactElement {
  const [digits, suffix] = text.split(' ');
  return (
    <Text variant="display" color="onSky" isTabular>
      {digits}
      {suffix && <Text variant="title" color="onSky">{` ${suffix}`}</Text>}
    </Text>
  );
}

export function PlannedHero({ location, day }: { location: ZonedCoordinates; day: LightDay }): ReactElement {
  const half = useSelectedDayHalf(location);
  const hero = useMemo(() => buildPlannedHero(day, half), [day, half]);
  const highLatitudeState = useMemo(() => getHighLatitudeState(day), [day]);

  return (
    <HeroFrame
      location={location}
      title={hero.title}
      value={<HeadlineValue text={hero.value} />}
      caption={hero.caption}
      badge={hero.badge}
      highLatitudeState={highLatitudeState}
    >
      {hero.rings.map((ring) => (
        <HeroRing key={ring.label} caption={ring} reading={ring.reading} />
      ))}
    </HeroFrame>
  );
}
