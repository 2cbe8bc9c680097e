import type { ChartTimeline } from '@/domain/charts/chartTimeline';
import { estimateLightAt, type LightEstimate } from '@/domain/light-intensity/lightEstimate';
import type { Forecast } from '@/domain/weather/forecast';
import { useCursorInstantMs } from '@/state/hooks/useDisplayedInstantMs';

export interface LightReadoutProps {
  timeline: ChartTimeline;
  forecast: Forecast | null;
}

/** Returns the light at the cursor. The caller re-renders on each cursor movement. */
export function useCursorLight(
  timeline: ChartTimeline,
  forecast: Forecast | null,
): { instantMs: number; light: LightEstimate } {
  const instantMs = useCursorInstantMs(timeline.defaultInstantMs);
  return { instantMs, light: estimateLightAt(timeline.location, forecast, instantMs) };
}
