import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createSampleSpots } from '../../../../dev/sample-data/sampleSpots';
import { seedSpots } from '../../../../dev/scenarios/seedStorage';
import { createStandIns, toAppDependencies } from '../../../../dev/stand-ins/createStandIns';
import { openMemoryDatabase } from '../../../../test/support/openMemoryDatabase';
import { advanceTime, enterText, pressControl } from '../../../../test/support/renderApp';
import { AppProviders } from '../../shell/AppProviders';
import { SpotPickerSheet } from '../SpotPickerSheet';

const SPOTS = createSampleSpots(500);
const OLDEST_SPOT = SPOTS[499];
const DEFAULT_OPTION = { title: 'Last used', subtitle: 'Follows the app' };

async function renderPicker(spots, props = {}) {
  jest.useFakeTimers();
  const standIns = createStandIns(openMemoryDatabase);
  await seedSpots(standIns, spots);
  const onSelect = jest.fn();
  const dependencies = toAppDependencies(standIns);
  renderRouter({
    index: () => (
      <AppProviders dependencies={dependencies}>
        <SpotPickerSheet
          title="Spots"
          selectedSpotId={null}
          onSelect={onSelect}
          onClose={jest.fn()}
          {...props}
        />
      </AppProviders>
    ),
  });
  // One pass each for start-up and for loading the spots.
  await advanceTime();
  await advanceTime();
  return onSelect;
}

describe('SpotPickerSheet', () => {
  it('mounts 30 of 500 spots and counts the others', async () => {
    await renderPicker(SPOTS);

    expect(screen.getAllByRole('radio')).toHaveLength(30);
    expect(screen.getByText(/470 more spots/)).toBeVisible();
  });

  it('reaches the oldest spot through the filter', async () => {
    const onSelect = await renderPicker(SPOTS);

    await enterText('Filter spots', OLDEST_SPOT.name);
    await pressControl(OLDEST_SPOT.name, 'radio');

    expect(onSelect).toHaveBeenCalledWith(OLDEST_SPOT);
  });

  it('selects null for the default option', async () => {
    const onSelect = await renderPicker([], { defaultOption: DEFAULT_OPTION });

    await pressControl('Last used', 'radio');

    expect(onSelect).toHaveBeenCalledWith(null);
  });

  it('checks the default option when the selected spot has been deleted', async () => {
    await renderPicker([], { defaultOption: DEFAULT_OPTION, selectedSpotId: OLDEST_SPOT.id });

    expect(screen.getByRole('radio', { name: 'Last used' })).toBeChecked();
  });
});
