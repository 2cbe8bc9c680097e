import type { Coordinates } from '@/domain/location/coordinates';
import type { Forecast } from '@/domain/weather/forecast';

export interface WeatherService {
  /** Makes one request, and resolves to one forecast for each of `locations`, in the same order. */
  getForecast(locations: readonly Coordinates[]): Promise<Forecast[]>;
}
