import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand';

import { storedLiveSession } from '@/data/storage/backgroundValues';
import { describeLiveSession, type LiveActivityContent } from '@/domain/live-session/describeLiveSession';
import type { LiveSession } from '@/domain/live-session/liveSession';
import type { TrackableGoldenHour } from '@/domain/live-session/trackableGoldenHour';
import type { ActiveLocation } from '@/domain/location/location';

import type { AppDependencies } from '../AppDependencies';
import { createTaskQueue } from '../createTaskQueue';

export type SessionStartResult = 'started' | 'refused' | 'failed';

/** The actions run one at a time, and none rejects. */
export interface LiveSessionState {
  /** The active session. There is at most one. */
  session: LiveSession | null;
  /** Replaces the active session. Can show a permission dialog, so it is called only from a tap. */
  startSession(location: ActiveLocation, goldenHour: TrackableGoldenHour): Promise<SessionStartResult>;
  stopSession(): Promise<void>;
  /** Resumes the stored session, and shows its activity again if a reboot or a force stop has removed it. */
  restoreSession(): Promise<void>;
  /** Updates the activity. Ends the session if its golden hour is over or the user has dismissed the activity. */
  refreshSession(): Promise<void>;
}

export function createLiveSessionStore(dependencies: AppDependencies): StoreApi<LiveSessionState> {
  const { clock, createId, keyValueStore, liveActivityService, localeService, notificationService } =
    dependencies;
  const enqueueTask = createTaskQueue();

  const hasExpired = (session: LiveSession): boolean => clock.getNowMs() >= session.endsAtMs;
  const getContent = (session: LiveSession): LiveActivityContent =>
    describeLiveSession(session, localeService.getDeviceLocale().uses24HourClock, clock.getNowMs());

  return createStore<LiveSessionState>((set, get) => {
    /** Removes the activity even if `session` is null, since an activity can outlast its stored session. */
    async function endSession(session: LiveSession | null): Promise<void> {
      set({ session: null });
      await liveActivityService.endActivity().catch(noop);
      if (session?.state !== 'active') return;
      await storedLiveSession
        .writeValue(keyValueStore, { ...session, state: 'ended' })
        // Removal works on a full disk too, and also prevents a restore.
        .catch(() => keyValueStore.removeItem(storedLiveSession.key));
    }

    async function startSession(
      location: ActiveLocation,
      goldenHour: TrackableGoldenHour,
    ): Promise<SessionStartResult> {
      // The Android activity is a notification. A refusal shows in the result of `startActivity`.
      if (liveActivityService.platform === 'android') await notificationService.requestPermission();

      const session: LiveSession = {
        id: createId(),
        location,
        startedAtMs: clock.getNowMs(),
        goldenStartMs: goldenHour.startMs,
        endsAtMs: goldenHour.endMs,
        sunEvent: goldenHour.sunEvent,
        state: 'active',
      };
      await storedLiveSession.writeValue(keyValueStore, session);
      const hasStarted = await liveActivityService.startActivity(getContent(session)).catch(() => false);
      if (hasStarted) set({ session });
      else await endSession(session);
      return hasStarted ? 'started' : 'refused';
    }

    async function restoreSession(): Promise<void> {
      const session = await storedLiveSession.readValue(keyValueStore);
      if (session?.state !== 'active' || hasExpired(session)) return endSession(session);

      const content = getContent(session);
      const isShown =
        (await liveActivityService.updateActivity(content)) ||
        (await liveActivityService.startActivity(content));
      return isShown ? set({ session }) : endSession(session);
    }

    async function refreshSession(): Promise<void> {
      const { session } = get();
      if (!session) return;
      const isShown = !hasExpired(session) && (await liveActivityService.updateActivity(getContent(session)));
      if (!isShown) await endSession(session);
    }

    return {
      session: null,
      startSession: (location, goldenHour) =>
        enqueueTask(() => startSession(location, goldenHour)).catch(() => 'failed'),
      stopSession: () => enqueueTask(() => endSession(get().session)).catch(noop),
      restoreSession: () => enqueueTask(restoreSession).catch(noop),
      refreshSession: () => enqueueTask(refreshSession).catch(noop),
    };
  });
}
