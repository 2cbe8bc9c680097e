type ParsedClockTime = { status: 'valid'; isoTime: string } | { status: 'ambiguous' | 'invalid' };

const CLOCK_TIME_PATTERN = /^(\d{1,2})[:.,h]?(?:([0-5]\d)(?::[0-5]\d)?)?(?:([ap])\.?m?\.?)?$/;

/**
 * Parses "18:41", "18.41", "18h41", "1841" or "6:41 pm" to `HH:mm`, ignoring seconds. Unless `uses24HourClock`,
 * "6:41" is ambiguous; "06:41" is not.
 */
export function parseClockTime(text: string, uses24HourClock: boolean): ParsedClockTime {
  const normalizedText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const [, hourText, minuteText = '00', meridiem] = CLOCK_TIME_PATTERN.exec(normalizedText) ?? [];
  if (hourText === undefined) return { status: 'invalid' };

  const typedHour = Number(hourText);
  const contradictsMeridiem = (meridiem === 'a' && typedHour > 12) || (meridiem === 'p' && typedHour === 0);
  if (typedHour > 23 || contradictsMeridiem) return { status: 'invalid' };
  if (!meridiem && !uses24HourClock && typedHour <= 12 && !hourText.startsWith('0'))
    return { status: 'ambiguous' };

  const meridiemHours = meridiem === 'p' ? 12 : 0;
  const hour = meridiem ? (typedHour % 12) + meridiemHours : typedHour;
  return { status: 'valid', isoTime: `${String(hour).padStart(2, '0')}:${minuteText}` };
}
