import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressControl, renderApp, restartApp, suspendAndResume } from '../support/renderApp';

describe('onboarding', () => {
  it('explains the use of location before any permission dialog', async () => {
    const { standIns } = await renderApp({ scenario: null });

    expect(screen.getByText('Location only while the app is open')).toBeVisible();
    expect(standIns.location.permission.dialogCount).toBe(0);
  });

  it('opens Horizon at the current position when the permission is granted', async () => {
    const { getPathname } = await renderApp({ scenario: null });

    await pressControl('Continue');

    expect(getPathname()).toBe('/horizon');
    expect(screen.getByText('Current location')).toBeVisible();
  });

  it('leads to "Choose a place" and shows no second dialog after a denial', async () => {
    const { standIns } = await renderApp({ scenario: null });
    standIns.location.permission.dialogResult = 'denied';

    await pressControl('Continue');
    await suspendAndResume(standIns);
    await restartApp(standIns);

    expect(screen.getByText('Choose a place')).toBeVisible();
    expect(standIns.location.permission.dialogCount).toBe(1);
  });

  it('opens Place Search without a dialog when the user chooses a place instead', async () => {
    const { standIns, getPathname } = await renderApp({ scenario: null });

    await pressControl('Choose a place instead');

    expect(getPathname()).toBe('/place-search');
    expect(standIns.location.permission.dialogCount).toBe(0);
  });

  it('goes back from that Place Search to Horizon', async () => {
    const { getPathname } = await renderApp({ scenario: null });
    await pressControl('Choose a place instead');

    await pressControl('Back');

    expect(getPathname()).toBe('/horizon');
  });

  it('stacks one Place Search for a double tap', async () => {
    await renderApp({ scenario: null });
    const button = screen.getByRole('button', { name: 'Choose a place instead' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    await pressControl('Back');

    expect(router.canDismiss()).toBe(false);
  });

  it('does not appear again after a restart', async () => {
    const { standIns } = await renderApp({ scenario: null });
    await pressControl('Continue');

    const { getPathname } = await restartApp(standIns);

    expect(getPathname()).toBe('/horizon');
  });
});
