import type { FamousLocationEntry } from './FamousLocation';

export const DESERT_LOCATIONS = [
  {
    id: 'uluru',
    name: 'Uluru',
    country: 'Australia',
    continent: 'Oceania',
    latitude: -25.3365,
    longitude: 131.005,
    timeZone: 'Australia/Darwin',
    viewpoint: 'The car sunset viewing area',
    blurb:
      'The sun sets behind you, and the rock runs from ochre to deep red in the last quarter of an hour. Stay on for the pink band that rises above it. This is Anangu land: follow the signs that mark sites not to be photographed.',
  },
  {
    id: 'salar-de-uyuni',
    name: 'Salar de Uyuni',
    country: 'Bolivia',
    continent: 'South America',
    latitude: -20.3306,
    longitude: -67.0468,
    timeZone: 'America/La_Paz',
    viewpoint: 'The salt flat west of Colchani',
    blurb:
      'From about January to March a film of rainwater turns the salt into a mirror, and the horizon disappears. Hold the camera just above the surface. In the dry months, a low sun picks out the raised edges of the salt polygons instead.',
  },
  {
    id: 'giza',
    name: 'Pyramids of Giza',
    country: 'Egypt',
    continent: 'Africa',
    latitude: 29.9753,
    longitude: 31.1403,
    timeZone: 'Africa/Cairo',
    viewpoint: 'The Sphinx entrance',
    blurb:
      'The plateau usually closes before sunset, but the roof terraces by this gate look straight at it. The sun goes down behind Khafre’s pyramid around April and late August. Haze often dims the disc, which suits a long lens.',
  },
  {
    id: 'hopi-point',
    name: 'Grand Canyon',
    country: 'United States',
    continent: 'North America',
    latitude: 36.0745,
    longitude: -112.1549,
    timeZone: 'America/Phoenix',
    viewpoint: 'Hopi Point, South Rim',
    blurb:
      'This point juts far into the canyon. Look west for ridges fading into haze and a glint of the Colorado, and east for buttes in red light. Come an hour early, before shadow fills the depths. For most of the year you arrive by shuttle bus or on foot.',
  },
  {
    id: 'dune-45',
    name: 'Dune 45',
    country: 'Namibia',
    continent: 'Africa',
    latitude: -24.7275,
    longitude: 15.472,
    timeZone: 'Africa/Windhoek',
    viewpoint: 'The road to Sossusvlei',
    blurb:
      'A low sun splits the dune along its winding crest, one side orange and the other almost black. Stand well back with a long lens, and include a camel thorn tree for scale. Check the gate times: the drive out is 45 km.',
  },
  {
    id: 'monument-valley',
    name: 'Monument Valley',
    country: 'United States',
    continent: 'North America',
    latitude: 36.9822,
    longitude: -110.1118,
    timeZone: 'America/Denver',
    viewpoint: 'The visitor centre terrace',
    blurb:
      'The two Mittens and Merrick Butte stand to the east and north-east, in full evening light. In late March and mid-September the shadow of one Mitten falls on the other. The Navajo Nation keeps summer time, unlike most of Arizona.',
  },
] as const satisfies readonly FamousLocationEntry[];
