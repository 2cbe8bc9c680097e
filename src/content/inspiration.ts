import type { IsoDate } from '@/domain/time/isoDate';
import { DAY_MS } from '@/domain/time/units';

export const INSPIRATION_TAGS = ['Composition', 'Light', 'Mood', 'Technique'] as const;

export type InspirationTag = (typeof INSPIRATION_TAGS)[number];

/** The tags alternate, so that consecutive picks of the day differ in kind. */
export const INSPIRATION_CARDS = [
  {
    id: 'thirds',
    tag: 'Composition',
    title: 'Give the sky two thirds',
    tip: 'Put the horizon on the lower third when the sky is the story, and on the upper third when the land is. Then move until your subject sits where two of the lines cross.',
  },
  {
    id: 'silhouette',
    tag: 'Light',
    title: 'Let a shape go black',
    tip: 'Meter on the sky beside the sun and let the subject lose all its detail. Crouch to lift it clear of the horizon, and keep gaps between shapes, because anything that overlaps will merge.',
  },
  {
    id: 'reflection',
    tag: 'Mood',
    title: 'Double it with still water',
    tip: 'Wind often drops around sunrise and sunset. When it does, get close to the surface and put the shoreline dead centre. Take the polariser off, as it can erase the mirror.',
  },
  {
    id: 'telephoto-sun',
    tag: 'Technique',
    title: 'Step back for a bigger sun',
    tip: 'The sun stays half a degree wide, but your subject shrinks as you walk away. From 400 m the disc is twice a person’s height. Use a long lens and the screen: never look at the sun through an optical viewfinder.',
  },
  {
    id: 'leading-lines',
    tag: 'Composition',
    title: 'Lead the eye to the light',
    tip: 'A jetty, a path or a line of surf pulls the viewer into the picture. Start it near the bottom corners and aim it at the brightest part of the sky. A wide lens held low strengthens the pull.',
  },
  {
    id: 'turn-around',
    tag: 'Light',
    title: 'Turn around',
    tip: 'Just after sunset, the Earth’s shadow rises in the east as a blue band with a pink one above it, the Belt of Venus. It is gentle, even and easy to expose, and clearest on a cloudless evening.',
  },
  {
    id: 'haze-layers',
    tag: 'Mood',
    title: 'Stack ridges in haze',
    tip: 'Haze makes each ridge paler than the one in front. Shoot towards the light with a long lens, crop out most of the sky, and resist adding contrast afterwards: the softness is the depth.',
  },
  {
    id: 'light-trails',
    tag: 'Technique',
    title: 'Draw with traffic',
    tip: 'In blue hour, set a tripod above a bend in the road. Start at ISO 100, f/11 and 15 seconds, and open the shutter just before a car enters the frame, so that its trail runs unbroken.',
  },
  {
    id: 'natural-frame',
    tag: 'Composition',
    title: 'Frame the view',
    tip: 'An arch, a doorway or a branch hides empty sky and holds the eye in the picture. Expose and focus for the distance, and keep the subject from touching the edge of the opening.',
  },
  {
    id: 'long-shadows',
    tag: 'Light',
    title: 'Make shadows the subject',
    tip: 'With the sun 6° up, a shadow is nearly ten times as long as its tree is tall. Face the sun, hide it partly behind a trunk and tilt down, so that the shadows fan out towards you.',
  },
  {
    id: 'warm-windows',
    tag: 'Mood',
    title: 'Set one warm light in the blue',
    tip: 'A single lit window makes a cold landscape feel inhabited. For a few minutes in blue hour, lamp and sky are equally bright. Keep the white balance on daylight to hold both colours.',
  },
  {
    id: 'long-exposure',
    tag: 'Technique',
    title: 'Smooth the sea',
    tip: 'Half a second keeps the streaks in a wave; 30 seconds turns the water to mist and stretches the clouds. Wait until after sunset or add a dark filter, and include something that stays perfectly still.',
  },
  {
    id: 'foreground',
    tag: 'Composition',
    title: 'Start at your feet',
    tip: 'A colourful sky needs something to stand on. Find a rock, a flower or a pool, get within a metre or so with a wide lens, and stop down to about f/11 to keep near and far sharp.',
  },
  {
    id: 'sun-rays',
    tag: 'Light',
    title: 'Wait for the rays',
    tip: 'Beams appear when broken cloud hides the sun and the air holds some haze. Keep the disc covered and underexpose by about a stop. The gaps move quickly, so keep shooting.',
  },
  {
    id: 'morning-mist',
    tag: 'Mood',
    title: 'Get above the mist',
    tip: 'Valley mist forms after a clear, calm, damp night. Climb before dawn and look for trees that stand out of it like islands. Add half a stop to keep it bright, and work fast once the sun is up.',
  },
  {
    id: 'panorama',
    tag: 'Technique',
    title: 'Stitch a wider sky',
    tip: 'Hold the camera upright and overlap each frame by a third. Lock exposure, focus and white balance on the brightest part first, then sweep quickly, before the clouds and colours change.',
  },
  {
    id: 'negative-space',
    tag: 'Composition',
    title: 'Leave it almost empty',
    tip: 'A cloudless evening is a clean backdrop. Choose one small subject, put it near a corner and let the gradient fill the rest. Keep the space ahead of the subject, not behind it.',
  },
  {
    id: 'rim-light',
    tag: 'Light',
    title: 'Outline it in gold',
    tip: 'Grass, fur and hair glow at the edges when the sun is low behind them. Keep the sun just outside the frame, find a shaded hillside for a backdrop, and shield the lens with your hand.',
  },
  {
    id: 'storm-light',
    tag: 'Mood',
    title: 'Stay out after the rain',
    tip: 'When a shower clears late in the day, low sun lights the land against a slate sky. Put the sun at your back and look for a rainbow: it stands tallest near sunset. If you hear thunder, go indoors.',
  },
  {
    id: 'sunstar',
    tag: 'Technique',
    title: 'Turn the sun into a star',
    tip: 'Stop down to f/16 and move until the sun just peeps past a hard edge, such as a ridge or a trunk. The smaller the sliver, the crisper the spikes. Clean the lens first, and compose on the screen to protect your eyes.',
  },
  {
    id: 'human-scale',
    tag: 'Composition',
    title: 'Add a figure for scale',
    tip: 'A mountain has no size until something familiar stands before it. Put one person far from the camera, against the palest part of the scene, and keep them smaller than feels right.',
  },
  {
    id: 'side-light',
    tag: 'Light',
    title: 'Rake the land with side light',
    tip: 'With a low sun at your shoulder, every ridge gets a bright side and a dark one. Dunes, snow and ploughed fields that look flat at noon turn into sculpture. Expose for the lit slopes.',
  },
  {
    id: 'afterglow',
    tag: 'Mood',
    title: 'Wait for the second sunset',
    tip: 'High cloud stays in sunlight after the ground has lost it, and often burns brightest 10 to 20 minutes after sunset. If the colour seems to fade, leave the tripod up a little longer.',
  },
  {
    id: 'protect-highlights',
    tag: 'Technique',
    title: 'Protect the highlights',
    tip: 'Sunset reds clip before the rest of the picture does, and turn a flat yellow. Lower the exposure until the red histogram stops short of the right edge, then lift the shadows later.',
  },
] as const satisfies readonly { id: string; tag: InspirationTag; title: string; tip: string }[];

export type InspirationCard = (typeof INSPIRATION_CARDS)[number];

/** Steps through the cards, one a day, so that none repeats until all have been shown. */
export function getPickOfTheDay(isoDate: IsoDate): InspirationCard {
  const cardIndex = (Date.parse(isoDate) / DAY_MS) % INSPIRATION_CARDS.length;
  return INSPIRATION_CARDS[cardIndex] ?? INSPIRATION_CARDS[0];
}
