import type { ArtworkColor, ArtworkSky } from '@/theme/artworkColors';

/** Scenes are drawn on a 3:2 canvas with y pointing down. A portrait card shows only x = 42 to 138. */
export const CANVAS_WIDTH = 180;
export const CANVAS_HEIGHT = 120;

/** A vertical gradient from the top of a path to its bottom. */
export type Gradient = readonly [ArtworkColor, ArtworkColor | 'clear'] | readonly ['clear', ArtworkColor];
export type Paint = ArtworkColor | Gradient;

/** One SVG path, filled or, with `strokeWidth`, stroked. */
export interface ScenePath {
  pathData: string;
  paint: Paint;
  opacity?: number;
  strokeWidth?: number;
  isDashed?: boolean;
  transform?: string;
}

export type Layer = readonly ScenePath[];

export interface Scene {
  sky: ArtworkSky;
  /** The sky ends here, so `layers` must cover the canvas below. */
  horizonY: number;
  /** Below the horizon the sun leaves a glow, and from −6° stars appear. */
  sun: { x: number; altitudeDeg: number; radius: number };
  /** Farthest first. */
  layers: readonly Layer[];
}

/** Generates the paths on demand, so that a scene that is not shown costs nothing. */
export type SceneFactory = () => Scene;

/** For a view that faces away from the sun. */
export const NO_SUN: Scene['sun'] = { x: 0, altitudeDeg: -5, radius: 0 };
/** For a sky with stars. */
export const NIGHT_SUN: Scene['sun'] = { x: 0, altitudeDeg: -12, radius: 0 };
