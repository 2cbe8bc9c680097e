import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { seedSettings } from '../../dev/scenarios/seedStorage';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-keep-awake');

const route = '/golden-hour';
let activeLockCount = 0;

function renderWithKeepAwake() {
  return renderApp({ route, prepareStandIns: (standIns) => seedSettings(standIns, { keepAwake: true }) });
}

function useCountedWakeLock() {
  useEffect(() => {
    activeLockCount++;
    return () => {
      activeLockCount--;
    };
  }, []);
}

beforeAll(() => {
  jest.mocked(useKeepAwake).mockImplementation(useCountedWakeLock);
});

describe('keep awake', () => {
  it('holds no wake lock by default', async () => {
    await renderApp({ route });

    expect(activeLockCount).toBe(0);
  });

  it('acquires the wake lock when the switch is turned on', async () => {
    await renderApp({ route });

    fireEvent(screen.getByLabelText('Keep screen awake'), 'valueChange', true);

    expect(activeLockCount).toBe(1);
  });

  it('releases the wake lock in another tab', async () => {
    await renderWithKeepAwake();

    await pressControl('Gallery', 'tab');

    expect(activeLockCount).toBe(0);
  });

  it('acquires the wake lock again on returning to the tab', async () => {
    await renderWithKeepAwake();
    await pressControl('Gallery', 'tab');

    await pressControl('Golden Hour', 'tab');

    expect(activeLockCount).toBe(1);
  });

  it('releases the wake lock in the background', async () => {
    const { standIns } = await renderWithKeepAwake();

    await act(async () => standIns.device.setForeground(false));

    expect(activeLockCount).toBe(0);
  });
});
