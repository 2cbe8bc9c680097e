import type { FamousLocationEntry } from './FamousLocation';

export const TEMPLE_LOCATIONS = [
  {
    id: 'angkor-wat',
    name: 'Angkor Wat',
    country: 'Cambodia',
    continent: 'Asia',
    latitude: 13.4131,
    longitude: 103.8641,
    timeZone: 'Asia/Phnom_Penh',
    viewpoint: 'The north reflecting pool',
    blurb:
      'The temple faces west, so late sun turns its five towers gold, and the pool is far quieter than at dawn. Check the closing time, which can come before sunset. At the equinoxes the sun rises over the central tower, seen from the causeway.',
  },
  {
    id: 'tanah-lot',
    name: 'Tanah Lot',
    country: 'Indonesia',
    continent: 'Asia',
    latitude: -8.6212,
    longitude: 115.0868,
    timeZone: 'Asia/Makassar',
    viewpoint: 'The shore beside the temple, Bali',
    blurb:
      'The temple’s tiered roofs stand on a rock that the sea cuts off at high tide. Low water leaves pools for reflections; at high water, stay up on the cliff path. Keep to the east of the rock for a silhouette, and watch the swell.',
  },
  {
    id: 'taj-mahal',
    name: 'Taj Mahal',
    country: 'India',
    continent: 'Asia',
    latitude: 27.1795,
    longitude: 78.042,
    timeZone: 'Asia/Kolkata',
    viewpoint: 'Mehtab Bagh, Agra',
    blurb:
      'This garden faces the mausoleum from the north, across the Yamuna. The sun sets to your right, and its side light rounds the dome and warms the marble. Winter haze softens everything. The gates close around sunset, so come early.',
  },
  {
    id: 'bagan',
    name: 'Bagan',
    country: 'Myanmar',
    continent: 'Asia',
    latitude: 21.1638,
    longitude: 94.8661,
    timeZone: 'Asia/Yangon',
    viewpoint: 'The plain by Shwesandaw Pagoda',
    blurb:
      'More than two thousand temples and stupas stand on a plain beside the Irrawaddy. Evening dust separates them into layers, best seen through a long lens pointed west. Climbing the monuments is banned. Check current travel advice before you plan a visit.',
  },
  {
    id: 'stonehenge',
    name: 'Stonehenge',
    country: 'United Kingdom',
    continent: 'Europe',
    latitude: 51.1792,
    longitude: -1.8256,
    timeZone: 'Europe/London',
    viewpoint: 'Near the Heel Stone',
    blurb:
      'The monument is built on the line of the midwinter sunset. Stand on its north-east side in late December and the sun sinks between the stones at about four o’clock. Get low, so that the lintels clear the horizon, and check the last entry time.',
  },
  {
    id: 'itsukushima',
    name: 'Itsukushima',
    country: 'Japan',
    continent: 'Asia',
    latitude: 34.2973,
    longitude: 132.3195,
    timeZone: 'Asia/Tokyo',
    viewpoint: 'The shore east of the great torii, Miyajima',
    blurb:
      'The gate seems to float at high tide, and can be reached on foot at low tide, so read the tide table along with the sunset time. The sun goes down early behind the mainland hills. Floodlights bring back the vermilion in blue hour.',
  },
] as const satisfies readonly FamousLocationEntry[];
