import type { NamedLocation } from '@/domain/location/location';

export type ArticleId =
  'midnight-sun' | 'polar-night' | 'polar-twilights' | 'white-nights' | 'polar-photography';

export interface ArticleSection {
  heading: string;
  paragraphs: readonly string[];
}

export interface Article {
  id: ArticleId;
  title: string;
  introduction: string;
  sections: readonly ArticleSection[];
  /** The location and day (`MM-DD`) that the diagram shows and that the link opens in Golden Hour. */
  example: { location: NamedLocation; monthDay: string };
  /** `altitude` draws the example's day, and `year` the light phases of its whole year. */
  diagram: { kind: 'altitude' | 'year'; caption: string };
}
