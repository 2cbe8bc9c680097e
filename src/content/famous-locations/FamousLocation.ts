import type { NamedLocation } from '@/domain/location/location';

export const CONTINENTS = ['Africa', 'Asia', 'Europe', 'North America', 'Oceania', 'South America'] as const;

export type Continent = (typeof CONTINENTS)[number];

/** `id` is stored as a spot's `famousId`, so it must never change. */
export interface FamousLocationEntry<Id extends string = string> extends NamedLocation {
  id: Id;
  country: string;
  continent: Continent;
  /** Names the position that the coordinates mark. */
  viewpoint: string;
  blurb: string;
}
