import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '../support/renderApp';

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

  it('does not appear again after a restart', async () => {
    const { standIns } = await renderApp({ scenario: null });
    await pressControl('Continue');

    const { getPathname } = await restartApp(standIns);

    expect(getPathname()).toBe('/horizon');
  });
});
