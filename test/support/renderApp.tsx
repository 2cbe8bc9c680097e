import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/features/shell/AppProviders';

import { LISBON_EVENING } from '../../dev/sample-data/locations';
import { type LaunchOptions, prepareLaunch } from '../../dev/scenarios/prepareLaunch';
import { createStandIns, type StandIns, toAppDependencies } from '../../dev/stand-ins/createStandIns';
import { SystemDialogHost } from '../../dev/stand-ins/SystemDialogHost';
import { openMemoryDatabase } from './openMemoryDatabase';

interface RenderAppOptions extends Partial<LaunchOptions> {
  route?: string;
  /** Runs after the scenario and before the app starts. */
  prepareStandIns?(standIns: StandIns): unknown;
}

/** Advances the fake timers by `durationMs`, and runs the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(standIns: StandIns, route: string) {
  const dependencies = toAppDependencies(standIns);
  const { getPathname } = renderRouter('src/app', {
    initialUrl: route,
    wrapper: ({ children }) => (
      <>
        <AppProviders dependencies={dependencies}>{children}</AppProviders>
        <SystemDialogHost systemUi={standIns.systemUi} />
      </>
    ),
  });
  // One pass each for start-up, the position and the first responses.
  await advanceTime();
  await advanceTime();
  await advanceTime();
  return { standIns, getPathname };
}

/** Starts the real routes over stand-ins, by default with an empty journal in Lisbon at `LISBON_EVENING`. */
export async function renderApp({
  route = '/',
  scenario = 'empty',
  now = LISBON_EVENING,
  position,
  prepareStandIns,
}: RenderAppOptions = {}) {
  jest.useFakeTimers();
  const standIns = createStandIns(openMemoryDatabase);
  await prepareLaunch(standIns, { scenario, now, position });
  await prepareStandIns?.(standIns);
  return mountApp(standIns, route);
}

/** Closes the app and starts it again on the same storage. */
export async function restartApp(standIns: StandIns, route = '/') {
  screen.unmount();
  return mountApp(standIns, route);
}

/** Presses the control with the accessible `name`, and runs what follows without advancing the time. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressDialogButton(name: string) {
  fireEvent.press(
    within(screen.getByTestId('system-dialog', { includeHiddenElements: true })).getByText(name, {
      includeHiddenElements: true,
    }),
  );
  await advanceTime();
}

export async function enterText(fieldLabel: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await advanceTime();
}

/** Sends the app to the background and returns it to the foreground, at `isoInstant` if given. */
export async function suspendAndResume(standIns: StandIns, isoInstant?: string) {
  act(() => standIns.device.setForeground(false));
  if (isoInstant) standIns.clock.setNow(isoInstant);
  act(() => standIns.device.setForeground(true));
  await advanceTime();
}
