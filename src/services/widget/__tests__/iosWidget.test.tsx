import { createWidget } from 'expo-widgets';

import { buildWidgetTimeline } from '@/domain/widgets/buildWidgetTimeline';

import { LISBON, SVALBARD } from '../../../../dev/sample-data/locations';
import { createPlanningInput } from '../../../../test/support/planningInputs';
import { createWidgetService } from '../createWidgetService.ios';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

async function sendTimeline(input) {
  const widget = { updateTimeline: jest.fn() };
  createWidget.mockReturnValue(widget);
  await createWidgetService().updateTimeline(buildWidgetTimeline(input, Date.parse('2027-06-21T12:00Z')));
  return widget.updateTimeline.mock.lastCall[0];
}

function isPropertyListValue(value) {
  if (typeof value === 'object') return value !== null && Object.values(value).every(isPropertyListValue);
  return typeof value === 'string' || typeof value === 'boolean' || Number.isFinite(value);
}

describe('iOS widget service', () => {
  it('ends the timeline with the expiry message after 14 days', async () => {
    const entries = await sendTimeline(createPlanningInput(LISBON));

    expect(entries.at(-1)).toMatchObject({
      date: new Date('2027-07-05T12:00Z'),
      props: { content: { status: 'expired' } },
    });
  });

  it.each([
    ['an ordinary day', createPlanningInput(LISBON)],
    ['polar day', createPlanningInput(SVALBARD)],
    ['no location', null],
  ])('sends only values that UserDefaults accepts for %s', async (_, input) => {
    const entries = await sendTimeline(input);

    expect(entries.filter(({ props }) => !isPropertyListValue(props))).toEqual([]);
  });
});
