import type { Article } from './Article';

export const POLAR_NIGHT_ARTICLE: Article = {
  id: 'polar-night',
  title: 'Polar night: a winter with no sunrise',
  introduction:
    'Late in October, in the middle of Svalbard, the sun lifts its upper edge over the horizon for the last time that year. The next sunrise is nearly four months away. This is polar night: any stretch of more than 24 hours in which the sun does not come up.',
  example: {
    location: {
      name: 'Longyearbyen',
      latitude: 78.2232,
      longitude: 15.6267,
      timeZone: 'Arctic/Longyearbyen',
    },
    monthDay: '12-21',
  },
  diagram: {
    kind: 'year',
    caption: 'Only two months separate the first sunrise of the year from the start of the midnight sun.',
  },
  sections: [
    {
      heading: 'The midnight sun in reverse',
      paragraphs: [
        'In December the northern end of the Earth’s axis leans away from the sun, and the sun’s daily circle sinks. It still climbs towards noon and falls towards midnight, but far enough north even the top of the circle stays out of sight.',
        'You can work out the noon height at the winter solstice yourself: take your latitude away from 66.6°. For London that leaves 15°. For Longyearbyen, at 78.2° north, it leaves the sun almost 12° below the horizon.',
      ],
    },
    {
      heading: 'Shorter than the polar day',
      paragraphs: [
        'At the horizon, the atmosphere lifts the sun’s image by a little more than its own width. That lengthens the midnight sun and shortens the polar night. On the Arctic Circle itself the shortest day still has about two hours between sunrise and sunset, and polar night only begins at about 67.4° north.',
        'Kiruna, in Sweden, goes without the sun for three weeks. Tromsø waits about 48 days, from late November to the middle of January, against 69 days of midnight sun. Longyearbyen waits from about 27 October to 15 February.',
        'Between the two seasons the days change at a startling pace. Longyearbyen goes from no sun at all to sun around the clock in about nine weeks, gaining more than 20 minutes a day on average. A plan made for one weekend can be an hour out by the next.',
      ],
    },
    {
      heading: 'When the sun really returns',
      paragraphs: [
        'Those dates assume a flat horizon, and few Arctic towns have one. Mountains to the south keep the centre of Tromsø in shadow until about 21 January. Longyearbyen, deep in its valley, celebrates the sun’s return on 8 March, three weeks after the calculated sunrise.',
        'For a photographer the wait is the best part. The summits catch the light first, glowing pink around noon above valleys that are still blue, and each clear day the colour reaches a little farther down the slopes.',
      ],
    },
  ],
};
