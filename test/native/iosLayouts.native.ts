import { describeLiveSession } from '@/domain/live-session/describeLiveSession';
import { roundToMinute } from '@/domain/time/units';
import { buildWidgetTimeline } from '@/domain/widgets/buildWidgetTimeline';
import { EXPIRED_CONTENT, NO_LOCATION_CONTENT } from '@/domain/widgets/widgetTimeline';
import { toActivityProps, toWidgetProps } from '@/widgets/ios/layoutProps';

import { LISBON, SVALBARD } from '../../dev/sample-data/locations';
import { createPlanningInput, LISBON_SESSION } from '../support/planningInputs';
import { bundleWidgetRuntime, listNodes, listTexts, listUnsupportedNames, loadLayout } from './widgetRuntime';

const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryRectangular',
  'accessoryCircular',
  'accessoryInline',
];
const { startedAtMs, goldenStartMs, endsAtMs, sunEvent } = LISBON_SESSION;

function getWidgetProps(location, isoInstant) {
  const { entries } = buildWidgetTimeline(createPlanningInput(location), Date.parse(isoInstant));
  return toWidgetProps(entries[0].content, null);
}

const PROPS_BY_STATE = {
  goldenHour: getWidgetProps(LISBON, '2027-10-12T18:41+01:00'),
  polarDay: getWidgetProps(SVALBARD, '2027-06-21T12:00Z'),
  noLocation: toWidgetProps(NO_LOCATION_CONTENT, null),
  expired: toWidgetProps(EXPIRED_CONTENT, null),
  placeholder: {},
};

function listTimerEndsMs(tree, nodeType = 'TextView') {
  return listNodes(tree)
    .filter(({ type, props }) => type === nodeType && props.timerInterval)
    .map(({ props }) => roundToMinute(props.timerInterval.upper));
}

describe.each(['production', 'development'])('iOS layouts in a %s build', (envName) => {
  let renderWidget;
  let renderActivity;

  beforeAll(async () => {
    const runtimeCode = await bundleWidgetRuntime();
    const evaluateWidget = loadLayout(runtimeCode, 'SunWidgetLayout', envName);
    renderWidget = (props, widgetFamily, widgetRenderingMode = 'fullColor') =>
      evaluateWidget(props, { widgetFamily, widgetRenderingMode });
    renderActivity = loadLayout(runtimeCode, 'GoldenHourActivityLayout', envName);
  });

  describe('widget', () => {
    it.each(Object.keys(PROPS_BY_STATE))('uses only supported views and modifiers for %s', (state) => {
      const trees = FAMILIES.map((family) => renderWidget(PROPS_BY_STATE[state], family));

      expect(listUnsupportedNames(trees)).toEqual([]);
    });

    it.each(FAMILIES)('gives %s the container background that iOS 17 requires, and a link', (family) => {
      expect(renderWidget(PROPS_BY_STATE.goldenHour, family).props.modifiers).toMatchObject([
        { $type: 'containerBackground', container: 'widget' },
        { $type: 'widgetURL', url: 'longlight://today' },
      ]);
    });

    it.each([
      ['systemSmall', 'TextView', sunEvent.timestampMs],
      ['systemMedium', 'TextView', endsAtMs],
      ['accessoryRectangular', 'TextView', endsAtMs],
      ['accessoryCircular', 'ProgressView', endsAtMs],
    ])('gives %s a system timer', (family, nodeType, expectedEndMs) => {
      expect(listTimerEndsMs(renderWidget(PROPS_BY_STATE.goldenHour, family), nodeType)).toEqual([
        expectedEndMs,
      ]);
    });

    it.each([
      ['goldenHour', 'Golden hour ends in Miradouro da Graça Sunset 19:03 Blue hour 19:19 Dark 20:31'],
      ['polarDay', 'No sunset today (polar day)'],
      ['noLocation', 'Choose a place'],
      ['expired', 'Open Longlight for the latest sun times.'],
      ['placeholder', 'Open the app to see your sun times.'],
    ])('shows the text of %s', (state, expectedText) => {
      expect(listTexts(renderWidget(PROPS_BY_STATE[state], 'systemMedium')).join(' ')).toContain(
        expectedText,
      );
    });

    it('leaves out the landscape on a tinted Home Screen', () => {
      const nodes = listNodes(renderWidget(PROPS_BY_STATE.goldenHour, 'systemMedium', 'accented'));

      expect(nodes.map(({ type }) => type)).not.toContain('RectangleView');
    });
  });

  describe('Live Activity', () => {
    const getProps = (nowMs) => toActivityProps(describeLiveSession(LISBON_SESSION, true, nowMs));

    it.each([false, true])('uses only supported views and modifiers when isStale is %s', (isStale) => {
      expect(listUnsupportedNames(Object.values(renderActivity(getProps(startedAtMs), { isStale })))).toEqual(
        [],
      );
    });

    it('names the start time before golden hour', () => {
      expect(listTexts(renderActivity(getProps(startedAtMs), {}).banner)).toContain('Golden hour at 18:27');
    });

    it('has no timer that would stop at the start of golden hour', () => {
      expect(listTimerEndsMs(renderActivity(getProps(startedAtMs), {}).banner)).toEqual([endsAtMs]);
    });

    it.each(['banner', 'compactTrailing', 'expandedTrailing'])('counts down to the end in %s', (section) => {
      expect(listTimerEndsMs(renderActivity(getProps(goldenStartMs), {})[section])).toEqual([endsAtMs]);
    });

    it('replaces every timer with the finished layout at the stale date', () => {
      const sections = renderActivity(getProps(startedAtMs), { isStale: true });

      expect(listTexts(sections.banner)).toContain('Finished');
      expect(listTimerEndsMs(Object.values(sections))).toEqual([]);
    });

    it('renders a banner for empty props', () => {
      expect(listTexts(renderActivity({}, {}).banner)).toEqual(['Golden hour']);
    });
  });
});
