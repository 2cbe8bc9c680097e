import type { Article } from './Article';

export const POLAR_TWILIGHTS_ARTICLE: Article = {
  id: 'polar-twilights',
  title: 'The twilights of the polar night',
  introduction:
    'Polar night sounds like months of blackness, yet almost everyone who lives through it sees some daylight every day. The sun lights the sky long before it reaches the horizon. What matters is how close it comes at noon, and a few degrees change everything.',
  example: {
    location: { name: 'Kiruna', latitude: 67.8558, longitude: 20.2253, timeZone: 'Europe/Stockholm' },
    monthDay: '12-21',
  },
  diagram: {
    kind: 'altitude',
    caption: 'The sun never rises, yet it spends four hours around noon in the golden band.',
  },
  sections: [
    {
      heading: 'Civil: dawn runs into dusk',
      paragraphs: [
        'Up to about 72.6° of latitude, the midwinter sun comes within 6° of the horizon. That takes in the whole of mainland Norway, Sweden and Finland. You can walk without a torch, the southern sky turns orange, and a pink band often hangs above the Earth’s shadow in the north.',
        'At the solstice Kiruna has more than five hours of this light, and Tromsø more than four. At the North Cape the sun stops more than 4° below the horizon, so the middle of the day is a single blue hour, three hours long.',
        'These twilights last so long because the sun is moving almost level with the horizon. Near the equator it drops through the same two degrees of blue hour in under ten minutes. Here you have time to move, recompose and try again.',
      ],
    },
    {
      heading: 'Nautical: a glow in the south',
      paragraphs: [
        'From about 72.6° to 78.6° of latitude, the noon sun stays between 6° and 12° below the horizon. Mountains are outlines against deep blue, and the brighter stars shine at lunchtime. Longyearbyen lies just inside this zone. From the middle of November to the end of January it has no civil twilight at all, and a full moon on snow gives more light than the midwinter noon.',
      ],
    },
    {
      heading: 'Astronomical, and true night',
      paragraphs: [
        'Between 12° and 18° down, the sun leaves only a faint stain on the horizon, which a camera finds more easily than the eye. For full darkness around the clock you must go beyond about 84.6° of latitude. In the north that is all sea ice. In the south there is the research station at the Pole, where true night lasts about eleven weeks.',
        'So choose your latitude by the colour you want, and be ready well before solar noon. In the Arctic, face south for gold, north for pink, and stay on afterwards for the blue.',
      ],
    },
  ],
};
