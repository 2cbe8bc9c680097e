import type Ionicons from '@expo/vector-icons/Ionicons';

export interface Topic {
  icon: keyof typeof Ionicons.glyphMap;
  title: string;
  subtitle?: string;
  text: string;
}

export const ESTIMATE_TOPICS: readonly Topic[] = [
  {
    icon: 'remove-outline',
    title: 'A flat horizon',
    text: 'Times assume that you stand at sea level with nothing in the way. Hills and buildings hide the sun earlier; a summit keeps it a few minutes longer. Give a saved spot a ridge height to see first and last direct sun as well.',
  },
  {
    icon: 'compass-outline',
    title: 'Sun position and times',
    text: 'Your phone calculates the sun’s position with the NOAA solar equations, and bearings are from true north. Sunrise and sunset for the place and day you have open come from sunrise-sunset.org, unless they are marked “computed”. Other places and days are calculated. Unusual air can move a real sunset by a minute or two, and by far more near the poles.',
  },
  {
    icon: 'sunny-outline',
    title: 'Golden and blue hour',
    text: 'Golden hour is when the sun is between 6° above the horizon and 4° below it. Blue hour follows, down to 6° below. Civil, nautical and astronomical twilight end at 6°, 12° and 18° below.',
  },
  {
    icon: 'aperture-outline',
    title: 'Light and exposure',
    text: 'Lux is the light on open, level ground. It follows the sun’s height by day and published twilight figures after sunset, and full cloud takes three quarters of it. Moonlight, street lights and shade are not counted, so treat the exposure as a first frame and check your histogram.',
  },
  {
    icon: 'partly-sunny-outline',
    title: 'Sky score',
    text: 'Every sky starts at 50. Mid and high cloud add as much as 30 points, most at about 40% cover, unless low cloud hides them. Low cloud takes away up to 40, humidity over 85% takes 15, and visibility under 5 km (3 mi) takes 10. It is a rule of thumb on top of a forecast, and less certain with each day ahead.',
  },
  {
    icon: 'timer-outline',
    title: 'Shoot window',
    text: 'Half of each hour’s score is how much of it falls in golden or blue hour. The other half is the sky score in the middle of that hour.',
  },
];

export const ON_DEVICE_TOPICS: readonly Topic[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'Your journal',
    text: 'Photos, spot names, notes and achievements leave this phone only when you share them or make a backup. Longlight has no account, no ads, no analytics of its own and no server.',
  },
  {
    icon: 'navigate-outline',
    title: 'Your position',
    text: 'Longlight reads it only while the app is open: to show the sun where you are, to tag a photo you take, and to tell how far away a spot is. It is rounded before it goes out for weather and sun times. Reminders and widgets use the place you last looked at, or a spot that you choose.',
  },
];

export const SERVICE_TOPICS: readonly Topic[] = [
  {
    icon: 'cloud-outline',
    title: 'Open-Meteo',
    subtitle: 'For weather',
    text: 'The coordinates of the place you are looking at, rounded to about 1 km, and those of up to ten spots when you compare them. Its logs can keep them for 90 days.',
  },
  {
    icon: 'sunny-outline',
    title: 'sunrise-sunset.org',
    subtitle: 'For sun times',
    text: 'The rounded coordinates of the place you are looking at, and the date you have chosen.',
  },
  {
    icon: 'search-outline',
    title: 'Nominatim',
    subtitle: 'For search',
    text: 'The words you search for, when you press Search. OpenStreetMap runs it, unless you choose another server. Coordinates that you type are not sent to it.',
  },
  {
    icon: 'map-outline',
    title: 'Google Maps',
    subtitle: 'For the map',
    text: 'The area shown on the map. Google’s map software also collects device details, crash data, how you move the map, and an identifier that does not carry your name.',
  },
];
