import type { IconName } from '@/components/Icon';

interface Credit {
  icon: IconName;
  title: string;
  detail: string;
  url: string;
}

export const CREDITS: Credit[] = [
  {
    icon: 'map-outline',
    title: 'OpenStreetMap',
    detail: 'Roads, addresses and places. © OpenStreetMap contributors, Open Database License.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'business-outline',
    title: 'GeoNames',
    detail: 'Towns and cities. Creative Commons Attribution 4.0.',
    url: 'https://www.geonames.org',
  },
  {
    icon: 'time-outline',
    title: 'IANA Time Zone Database',
    detail: 'Time differences and clock changes. Public domain.',
    url: 'https://www.iana.org/time-zones',
  },
  {
    icon: 'globe-outline',
    title: 'Timezone Boundary Builder',
    detail: 'Time zone borders. Open Database License.',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  {
    icon: 'text-outline',
    title: 'Barlow',
    detail: 'The typeface. © The Barlow Project Authors, SIL Open Font License.',
    url: 'https://github.com/jpt/barlow',
  },
  {
    icon: 'shapes-outline',
    title: 'Ionicons',
    detail: 'The icons. © Ionic, MIT License.',
    url: 'https://ionic.io/ionicons',
  },
];
