import type { Article } from './Article';

export const POLAR_PHOTOGRAPHY_ARTICLE: Article = {
  id: 'polar-photography',
  title: 'Photographing in polar light',
  introduction:
    'In Lisbon, golden hour lasts about as long as its name promises. In Reine, in the Lofoten Islands, it lasts more than five hours on a midsummer night and six on a day in late January. Light this slow rewards a different way of working.',
  example: {
    location: { name: 'Reine', latitude: 67.9325, longitude: 13.0887, timeZone: 'Europe/Oslo' },
    monthDay: '01-20',
  },
  diagram: {
    kind: 'altitude',
    caption: 'The sun peaks at just 2°, so the morning and evening golden hours join into one.',
  },
  sections: [
    {
      heading: 'Plan by direction',
      paragraphs: [
        'Around a winter noon or a summer midnight the sun hardly changes height, but it still moves sideways by about 14° an hour. A peak that is a silhouette now may have one flank lit three hours later, in light of the same colour. So ask where the sun will be, rather than when it sets.',
        'The low sun is in the north in summer and in the south in winter. A beach that is perfect in June can lie in shadow for the whole of January. Check the bearing on Horizon, and look at what stands in the way.',
        'With the sun 2° up, a shadow is nearly 30 times as long as the thing that casts it. Every ripple in the snow shows, and so does every footprint. Decide on your foreground before you walk into it.',
      ],
    },
    {
      heading: 'Expose for snow and twilight',
      paragraphs: [
        'A camera’s meter turns snow grey. Add about a stop, then check that the red channel has not clipped where the sun strikes. Shoot raw, and fix the white balance at daylight: the automatic setting works hard to remove the very pinks and blues you came for.',
        'Twilight is dimmer than it looks once your eyes have adjusted. Bring a tripod even at noon, and press its feet down to firm snow so that it cannot sink during the exposure.',
      ],
    },
    {
      heading: 'Work with the cold',
      paragraphs: [
        'Batteries fade quickly below freezing, so keep a spare in an inside pocket and swap them often. Brush snow off the lens instead of blowing on it. Before you go indoors, seal the camera in a bag and let it warm up there, so that the condensation forms on the bag.',
        'In summer the difficulty is the clock. The best light runs from about half past ten at night until nearly four in the morning, while the noon sun stands 45° high and gives hard light. Move your whole day: shoot through the night, and sleep after breakfast.',
      ],
    },
  ],
};
