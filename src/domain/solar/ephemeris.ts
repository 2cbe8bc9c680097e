import { FULL_TURN_RAD, RADIANS_PER_DEGREE } from '../math/angles';
import { DAY_MS } from '../time/units';

/** The sun's apparent geocentric position, which is the same for every observer. */
export interface SolarEphemeris {
  sinDeclination: number;
  cosDeclination: number;
  /** Hour angle of the true sun minus that of the mean sun; within ±0.072 rad (±16.5 minutes). */
  hourAngleOffsetRad: number;
}

/** Mean horizontal parallax: at the horizon, an observer sees the sun this much below its geocentric altitude. */
export const SOLAR_PARALLAX_DEG = 0.002443;

const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36525 * DAY_MS;
/** Terrestrial Time minus Universal Time. */
const DELTA_T_MS = 69_000;

const { atan2, cos, round, sin, sqrt } = Math;

/**
 * Returns the perturbations of the sun's longitude by Venus (two terms), Jupiter and the Moon, and the
 * long-period inequality. Source: Meeus, Astronomical Formulae for Calculators.
 */
function computePerturbationDeg(centuriesSince1900: number): number {
  return (
    0.00134 * cos((153.23 + 22518.7541 * centuriesSince1900) * RADIANS_PER_DEGREE) +
    0.00154 * cos((216.57 + 45037.5082 * centuriesSince1900) * RADIANS_PER_DEGREE) +
    0.002 * cos((312.69 + 32964.3577 * centuriesSince1900) * RADIANS_PER_DEGREE) +
    0.00179 * sin((350.74 + 445267.1142 * centuriesSince1900) * RADIANS_PER_DEGREE) +
    0.00178 * sin((231.19 + 20.2 * centuriesSince1900) * RADIANS_PER_DEGREE)
  );
}

/** Returns the sun's geometric ecliptic longitude at `centuries` since J2000. */
function computeTrueLongitudeDeg(centuries: number): number {
  const meanLongitudeDeg = 280.46646 + centuries * (36000.76983 + centuries * 0.0003032);
  const meanAnomalyRad = (357.52911 + centuries * (35999.05029 - centuries * 0.0001537)) * RADIANS_PER_DEGREE;
  const equationOfCenterDeg =
    (1.914602 - centuries * (0.004817 + centuries * 0.000014)) * sin(meanAnomalyRad) +
    (0.019993 - centuries * 0.000101) * sin(2 * meanAnomalyRad) +
    0.000289 * sin(3 * meanAnomalyRad);
  return meanLongitudeDeg + equationOfCenterDeg + computePerturbationDeg(centuries + 1);
}

/** Evaluates the NOAA solar series (Meeus, Astronomical Algorithms, chapters 12, 22 and 25). */
export function computeSolarEphemeris(timestampMs: number): SolarEphemeris {
  const universalCenturies = (timestampMs - J2000_EPOCH_MS) / JULIAN_CENTURY_MS;
  const centuries = universalCenturies + DELTA_T_MS / JULIAN_CENTURY_MS;

  const lunarNodeRad = (125.04 - 1934.136 * centuries) * RADIANS_PER_DEGREE;
  const nutationDeg = -0.00478 * sin(lunarNodeRad);
  const aberrationDeg = -0.00569;
  const longitudeRad =
    (computeTrueLongitudeDeg(centuries) + aberrationDeg + nutationDeg) * RADIANS_PER_DEGREE;
  const obliquityRad =
    (23.4392911 - 0.0130042 * centuries + 0.00256 * cos(lunarNodeRad)) * RADIANS_PER_DEGREE;

  const sinLongitude = sin(longitudeRad);
  const cosObliquity = cos(obliquityRad);
  const sinDeclination = sin(obliquityRad) * sinLongitude;
  const rightAscensionRad = atan2(cosObliquity * sinLongitude, cos(longitudeRad));

  // Apparent sidereal time without its 360° per day, which is the hour angle of the mean sun.
  const siderealOffsetDeg =
    280.46061837 +
    universalCenturies * (36000.770053608 + universalCenturies * 0.000387933) +
    nutationDeg * cosObliquity;
  const offsetRad = siderealOffsetDeg * RADIANS_PER_DEGREE - rightAscensionRad;

  return {
    sinDeclination,
    cosDeclination: sqrt(1 - sinDeclination * sinDeclination),
    hourAngleOffsetRad: offsetRad - FULL_TURN_RAD * round(offsetRad / FULL_TURN_RAD),
  };
}
