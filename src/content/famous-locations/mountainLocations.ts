import type { FamousLocationEntry } from './FamousLocation';

export const MOUNTAIN_LOCATIONS = [
  {
    id: 'mount-fuji',
    name: 'Mount Fuji',
    country: 'Japan',
    continent: 'Asia',
    latitude: 35.4225,
    longitude: 138.9,
    timeZone: 'Asia/Tokyo',
    viewpoint: 'Hirano shore, Lake Yamanaka',
    blurb:
      'Fuji stands west-south-west across the lake. In late October and mid-February the sun lands on its summit, a sight known as Diamond Fuji, about an hour before the listed sunset. On the dates in between, the view moves along the shore.',
  },
  {
    id: 'matterhorn',
    name: 'Matterhorn',
    country: 'Switzerland',
    continent: 'Europe',
    latitude: 46.0134,
    longitude: 7.8003,
    timeZone: 'Europe/Zurich',
    viewpoint: 'Stellisee, above Zermatt',
    blurb:
      'From the east end of this small lake the peak is mirrored to the west-south-west. Sunrise turns its tip red, and sunset makes it a silhouette. The lake is frozen in winter and spring, and the best light usually falls outside lift hours.',
  },
  {
    id: 'lake-wanaka',
    name: 'Lake Wānaka',
    country: 'New Zealand',
    continent: 'Oceania',
    latitude: -44.6984,
    longitude: 169.1176,
    timeZone: 'Pacific/Auckland',
    viewpoint: 'The willow in Roys Bay',
    blurb:
      'A lone willow stands in the shallows, with the Southern Alps to the north. Its leaves turn gold around April. Mountains to the west take the sun early, so work with the afterglow, and use a long exposure to smooth the lake.',
  },
  {
    id: 'half-dome',
    name: 'Half Dome',
    country: 'United States',
    continent: 'North America',
    latitude: 37.7306,
    longitude: -119.5738,
    timeZone: 'America/Los_Angeles',
    viewpoint: 'Glacier Point, Yosemite',
    blurb:
      'Turn your back on the sunset. Half Dome is to the east-north-east, and its sheer face glows orange, then pink, after the valley has fallen into shadow. Expose for the lit granite. Snow usually closes the road from about November to May.',
  },
  {
    id: 'fitz-roy',
    name: 'Fitz Roy',
    country: 'Argentina',
    continent: 'South America',
    latitude: -49.34,
    longitude: -72.876,
    timeZone: 'America/Argentina/Rio_Gallegos',
    viewpoint: 'Mirador de los Cóndores, El Chaltén',
    blurb:
      'A short climb from the village shows the whole granite skyline to the north-west. Dawn paints the spires red. At dusk they are silhouettes, often under wind-sculpted clouds, and from May to July the glow is directly behind them.',
  },
] as const satisfies readonly FamousLocationEntry[];
