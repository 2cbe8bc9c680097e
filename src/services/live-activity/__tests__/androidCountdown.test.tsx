import { describeLiveSession } from '@/domain/live-session/describeLiveSession';

import { countdownNotification } from '../../../../modules/android-notifications/countdownNotification';
import { LISBON_SESSION } from '../../../../test/support/planningInputs';
import { createLiveActivityService } from '../createLiveActivityService.android';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ showCountdown: jest.fn(), isCountdownShown: jest.fn() }),
}));

const CONTENT = describeLiveSession(LISBON_SESSION, true, LISBON_SESSION.startedAtMs);

beforeEach(() => countdownNotification.showCountdown.mockClear());

describe('Android live activity service', () => {
  it('shows a countdown to the end of golden hour, with text that stays true throughout', async () => {
    await createLiveActivityService().startActivity(CONTENT);

    expect(countdownNotification.showCountdown).toHaveBeenCalledWith({
      title: 'Golden hour 18:27–19:19',
      text: 'Sunset 19:03 · Miradouro da Graça',
      countdownLabel: 'Ends in',
      endMs: LISBON_SESSION.endsAtMs,
      url: 'longlight://today?spotId=spot-1',
    });
  });

  it('does not show a dismissed countdown again in an update', async () => {
    countdownNotification.isCountdownShown.mockResolvedValue(false);

    await createLiveActivityService().updateActivity(CONTENT);

    expect(countdownNotification.showCountdown).not.toHaveBeenCalled();
  });
});
