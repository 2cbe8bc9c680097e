import { createLiveActivity } from 'expo-widgets';

import { describeLiveSession } from '@/domain/live-session/describeLiveSession';

import { LISBON_SESSION } from '../../../../test/support/planningInputs';
import { createLiveActivityService } from '../createLiveActivityService.ios';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const CONTENT = describeLiveSession(LISBON_SESSION, true, LISBON_SESSION.startedAtMs);
const END_DATE = new Date(LISBON_SESSION.endsAtMs);

function createService(activities = []) {
  const factory = { start: jest.fn(), getInstances: () => activities };
  createLiveActivity.mockReturnValue(factory);
  return { factory, service: createLiveActivityService() };
}

describe('iOS live activity service', () => {
  it('starts with a deep link, and the end of golden hour as the stale date', async () => {
    const { factory, service } = createService();

    await service.startActivity(CONTENT);

    expect(factory.start).toHaveBeenCalledWith(
      expect.anything(),
      'longlight://today?spotId=spot-1',
      END_DATE,
    );
  });

  it('keeps the stale date in an update', async () => {
    const activity = { update: jest.fn() };

    await createService([activity]).service.updateActivity(CONTENT);

    expect(activity.update).toHaveBeenCalledWith(expect.anything(), END_DATE);
  });

  it('removes the earlier activity when it starts one', async () => {
    const activity = { end: jest.fn() };

    await createService([activity]).service.startActivity(CONTENT);

    expect(activity.end).toHaveBeenCalledWith('immediate');
  });

  it('reports a refusal by ActivityKit', async () => {
    const { factory, service } = createService();
    factory.start.mockImplementation(() => {
      throw new Error('Live Activities are not supported on this device');
    });

    expect(await service.startActivity(CONTENT)).toBe(false);
  });

  it('reports an activity that has been dismissed', async () => {
    expect(await createService().service.updateActivity(CONTENT)).toBe(false);
  });

  it('stays within the 4 KB limit with the longest name', async () => {
    const { factory, service } = createService();

    await service.startActivity({ ...CONTENT, locationName: '山'.repeat(60) });

    expect(Buffer.byteLength(JSON.stringify(factory.start.mock.lastCall))).toBeLessThan(4096);
  });
});
