import type { Article } from './Article';

export const MIDNIGHT_SUN_ARTICLE: Article = {
  id: 'midnight-sun',
  title: 'Why the midnight sun circles the sky',
  introduction:
    'On a June night in Tromsø the sun slides down towards the north, slows, and starts to climb again without touching the horizon. Nothing unusual has happened to it. You are simply seeing the whole of a circle that, farther south, is always partly hidden.',
  example: {
    location: { name: 'Tromsø', latitude: 69.6492, longitude: 18.9553, timeZone: 'Europe/Oslo' },
    monthDay: '06-21',
  },
  diagram: {
    kind: 'altitude',
    caption: 'The curve dips into the golden band around midnight, but never reaches the horizon.',
  },
  sections: [
    {
      heading: 'A tilted circle',
      paragraphs: [
        'As the Earth turns, the sun traces one circle a day around the celestial pole. At the equator that circle stands upright, so half of it is below the horizon. The farther you travel towards a pole, the flatter it lies.',
        'The Earth’s axis leans by 23.4°, and in June its northern end tips towards the sun, which lifts the whole circle. Beyond the Arctic Circle, at 66.6° north, even its lowest point clears the horizon. In Tromsø at the solstice, the sun stands 44° high in the south at noon and 3° high in the north twelve hours later.',
      ],
    },
    {
      heading: 'How long it lasts',
      paragraphs: [
        'Geometry alone would give the Arctic Circle a single day of midnight sun. It gets about a month, because the air bends light over the horizon and because the sun has not set until its upper edge has gone. The same two effects carry the midnight sun some 90 km south of the Circle.',
        'From there the season grows quickly. Tromsø has no sunset from about 18 May to 25 July, and Longyearbyen, on Svalbard, from about 18 April to 23 August. At the North Pole the sun rises once, around 18 March, and sets once, around 25 September. Antarctica has the same seasons six months later.',
      ],
    },
    {
      heading: 'Midnight is not at twelve',
      paragraphs: [
        'The sun is lowest at solar midnight, which summer time and wide time zones can move well away from the clock’s. In Tromsø in late June it comes at about a quarter to one. Find a viewpoint that is open to the north, too: a sun only 3° high disappears behind quite a modest hill.',
        'Farther north is not always better. At the solstice Longyearbyen’s sun never drops below 11°, so midnight there looks like an ordinary afternoon and there is no golden hour at all. For a red sun skimming the sea, stay close to the Arctic Circle in June, or go north in the first or last days of the season.',
      ],
    },
  ],
};
