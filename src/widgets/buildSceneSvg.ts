import { WIDGET_HEIGHT, type WidgetScene, type WidgetSize } from './widgetScene';

interface SceneSvgOptions {
  size: WidgetSize;
  /** Width divided by height. */
  aspectRatio: number;
  /** Makes the gradient ids unique where several scenes share a document. */
  idPrefix?: string;
}

const GLOW_RADIUS_RATIO = 3;

/** Returns `scene` as an SVG document, for the Android widget and for the previews in the app. */
export function buildSceneSvg(
  scene: WidgetScene,
  { size, aspectRatio, idPrefix = '' }: SceneSvgOptions,
): string {
  const { skyColors, horizonY, sun, ridges, groundColor, groundY } = scene;
  const width = Math.round(WIDGET_HEIGHT * aspectRatio);
  const formatCenter = (x: number, y: number): string => `cx="${x * width}" cy="${WIDGET_HEIGHT - y}"`;

  const skyStops = skyColors.map(
    (color, index) => `<stop offset="${index / (skyColors.length - 1)}" stop-color="${color}"/>`,
  );
  const sunShapes = sun
    ? [
        `<defs><radialGradient id="${idPrefix}glow">`,
        `<stop offset="0.25" stop-color="${sun.glowColor}" stop-opacity="0.45"/>`,
        `<stop offset="0.55" stop-color="${sun.glowColor}" stop-opacity="0.12"/>`,
        `<stop offset="1" stop-color="${sun.glowColor}" stop-opacity="0"/>`,
        '</radialGradient></defs>',
        `<circle ${formatCenter(sun.x, sun.yBySize[size])} r="${sun.radius * GLOW_RADIUS_RATIO}" fill="url(#${idPrefix}glow)"/>`,
        `<circle ${formatCenter(sun.x, sun.yBySize[size])} r="${sun.radius}" fill="${sun.color}"/>`,
      ]
    : [];
  const ridgeShapes = ridges.map(
    (ridge) =>
      `<ellipse ${formatCenter(ridge.x, ridge.y)} rx="${(ridge.width * width) / 2}" ry="${ridge.height / 2}" fill="${ridge.color}"/>`,
  );

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${WIDGET_HEIGHT}" viewBox="0 0 ${width} ${WIDGET_HEIGHT}" preserveAspectRatio="none">`,
    `<defs><linearGradient id="${idPrefix}sky" x1="0" y1="0" x2="0" y2="1">`,
    ...skyStops,
    '</linearGradient></defs>',
    `<rect width="${width}" height="${WIDGET_HEIGHT - horizonY}" fill="url(#${idPrefix}sky)"/>`,
    ...sunShapes,
    ...ridgeShapes,
    `<rect y="${WIDGET_HEIGHT - groundY}" width="${width}" height="${groundY}" fill="${groundColor}"/>`,
    '</svg>',
  ].join('');
}
