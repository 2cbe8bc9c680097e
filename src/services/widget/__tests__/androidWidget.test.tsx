import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { buildWidgetTimeline } from '@/domain/widgets/buildWidgetTimeline';

import { LISBON, LISBON_EVENING, SVALBARD } from '../../../../dev/sample-data/locations';
import { createMemoryKeyValueStore } from '../../../../dev/stand-ins/storageStandIn';
import { createPlanningInput } from '../../../../test/support/planningInputs';
import { createWidgetService } from '../createWidgetService.android';
import { registerWidgetTask } from '../registerWidgetTask.android';

// Only the native module is mocked, so the library's own tree builder runs.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));

const WIDGET_INFO = { widgetName: 'SunWidget', widgetId: 7, width: 320, height: 180 };

function createClock(isoInstant) {
  return { getNowMs: () => Date.parse(isoInstant) };
}

async function sendTimeline(location, isoInstant) {
  const keyValueStore = createMemoryKeyValueStore();
  const timeline = buildWidgetTimeline(createPlanningInput(location), Date.parse(isoInstant));
  await createWidgetService(keyValueStore, createClock(isoInstant)).updateTimeline(timeline);
  return keyValueStore;
}

async function runHeadlessTask(keyValueStore, isoInstant, widgetInfo = WIDGET_INFO) {
  const registerSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask(keyValueStore, createClock(isoInstant));
  const [, getTask] = registerSpy.mock.lastCall;
  await getTask()({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
}

function getDrawnTree() {
  return AndroidWidget.drawWidgetById.mock.lastCall[0].light;
}

function listTexts({ props, children = [] } = getDrawnTree()) {
  return props.text ? [props.text] : children.flatMap((child) => listTexts(child));
}

beforeEach(() => {
  AndroidWidget.drawWidgetById.mockClear();
  AndroidWidget.getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
});

describe('Android widget', () => {
  it('shows clock times and no countdown when the app sends a timeline', async () => {
    await sendTimeline(LISBON, LISBON_EVENING);

    expect(listTexts().join(' ')).toMatch(
      /^Golden hour Miradouro da Graça 18:27–19:19 Tue 12 Oct Sunrise 07:4\d Sunset 19:03 Blue hour 19:19$/,
    );
  });

  it('advances to a later day from storage alone', async () => {
    await runHeadlessTask(await sendTimeline(LISBON, LISBON_EVENING), '2027-10-25T12:00Z');

    expect(listTexts()).toContain('25 Oct');
  });

  it('asks for a refresh once the timeline has expired', async () => {
    await runHeadlessTask(await sendTimeline(LISBON, LISBON_EVENING), '2027-10-27T12:00Z');

    expect(listTexts()).toEqual(['Time to refresh', 'Open Longlight for the latest sun times.']);
  });

  it('asks for a place before the app has ever run', async () => {
    await runHeadlessTask(createMemoryKeyValueStore(), LISBON_EVENING);

    expect(listTexts()).toContain('Choose a place');
  });

  it('shows the polar message', async () => {
    await sendTimeline(SVALBARD, '2027-06-21T12:00Z');

    expect(listTexts()).toContain('No sunset today (polar day)');
  });

  it('opens the app at its spot', async () => {
    await sendTimeline({ ...LISBON, source: 'spot', spotId: 'spot-1' }, LISBON_EVENING);

    expect(getDrawnTree().props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'longlight://today?spotId=spot-1' },
    });
  });

  it('draws a valid scene when the launcher reports no size', async () => {
    await runHeadlessTask(createMemoryKeyValueStore(), LISBON_EVENING, {
      ...WIDGET_INFO,
      width: 0,
      height: 0,
    });

    expect(JSON.stringify(getDrawnTree())).not.toContain('NaN');
  });
});
