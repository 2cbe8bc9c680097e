import type { Article } from './Article';

export const WHITE_NIGHTS_ARTICLE: Article = {
  id: 'white-nights',
  title: 'White nights: when dusk meets dawn',
  introduction:
    'You do not have to cross the Arctic Circle to lose the night. In a wide belt to the south of it the summer sun does set, but it travels so close beneath the horizon that the evening’s glow is still in the sky when the morning’s begins.',
  example: {
    location: { name: 'Reykjavík', latitude: 64.1466, longitude: -21.9426, timeZone: 'Atlantic/Reykjavik' },
    monthDay: '06-21',
  },
  diagram: {
    kind: 'year',
    caption:
      'Through spring the darker bands drop out one by one, until only golden light is left at midnight.',
  },
  sections: [
    {
      heading: 'How white is white?',
      paragraphs: [
        'A common test is that civil twilight lasts all night, with the sun never more than 6° below the horizon. At the June solstice that holds north of about 60.6°. St Petersburg and Helsinki, both known for their white nights, narrowly miss it: their sun dips about six and a half degrees, which the eye hardly notices.',
        'Reykjavík passes easily, from about 19 May to 23 July. At the solstice its sun sets a few minutes after midnight, sinks less than 3°, and is back before three. Golden hour runs without a break for well over six hours.',
        'The rule behind this is simple. Take your latitude away from 66.6°, and you have the depth of the sun at midnight on the solstice. Each 111 km that you travel north lifts it by one degree, so a single day’s drive can turn a blue night into a golden one.',
      ],
    },
    {
      heading: 'Farther south than you think',
      paragraphs: [
        'The effect fades slowly. Edinburgh gets no darker than nautical twilight through June. Anywhere north of about 48.6° loses full darkness for part of the summer, and London goes without it from about 23 May to 20 July. That is worth knowing before you plan to photograph the Milky Way.',
        'The southern hemisphere has the same belt in December, but nearly all of it is ocean. Ushuaia, at the tip of Argentina, keeps nautical twilight all night for only about two weeks.',
      ],
    },
    {
      heading: 'Follow the glow north',
      paragraphs: [
        'The brightest part of the sky marks the hidden sun, and it moves from north-west to north-east as the night goes on. A shore that faces north gives you sunset and sunrise from one tripod position.',
        'Between about 50° and 60°, watch for noctilucent clouds in June and July. These silver-blue ripples of ice float some 80 km up, high enough to stay sunlit when the ground is in deep twilight.',
      ],
    },
  ],
};
