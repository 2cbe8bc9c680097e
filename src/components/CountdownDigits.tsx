import { Fragment, type ReactElement } from 'react';

import { splitCountdown } from '@/domain/time/formatDuration';
import { formatCount } from '@/domain/units/formatMeasurement';

import { Text } from './Text';

const UNIT_NAMES = { d: 'day', h: 'hour', m: 'minute', s: 'second' };

/** A large countdown for the sky, with smaller units: "12m 16s". */
export function CountdownDigits({ remainingMs }: { remainingMs: number }): ReactElement {
  const parts = splitCountdown(remainingMs);
  const spokenText = parts.map(({ digits, unit }) => formatCount(Number(digits), UNIT_NAMES[unit])).join(' ');
  return (
    <Text role="timer" aria-label={spokenText} variant="display" color="onSky" isTabular>
      {parts.map(({ digits, unit }, index) => (
        <Fragment key={unit}>
          {index === 0 ? digits : ` ${digits}`}
          <Text variant="title" color="onSky">
            {unit}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
