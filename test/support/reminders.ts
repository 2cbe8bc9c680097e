import { fireEvent, screen } from '@testing-library/react-native';

import type { StandIns } from '../../dev/stand-ins/createStandIns';
import { advanceTime } from './renderApp';
import { waitForSync } from './waitForSync';

export async function listPendingReminders({ notifications }: StandIns) {
  await waitForSync();
  return notifications.listPendingReminders();
}

export async function setReminderSwitch(label: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime();
}
