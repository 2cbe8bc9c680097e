import { defineScreenStates } from '../support/defineScreenStates';

const TAB_NAMES = ['horizon', 'golden-hour', 'atmosphere'];
const UTC_TIMES_IN_LISBON = {
  dawn: '06:35',
  noon: '12:23',
  'golden-hour': '17:41',
  'blue-hour': '18:24',
  night: '22:30',
};

defineScreenStates(
  'times-of-day',
  TAB_NAMES.flatMap((tabName) =>
    Object.entries(UTC_TIMES_IN_LISBON).map(([timeName, utcTime]) => ({
      name: `${tabName}-at-${timeName}`,
      route: `/${tabName}`,
      scenario: 'long-text',
      now: `2027-10-12T${utcTime}:00Z`,
    })),
  ),
);
