import type { IconName } from '@/components/Icon';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: readonly Tab[] = [
  { routeName: 'horizon', label: 'Horizon', icon: 'compass-outline', activeIcon: 'compass' },
  { routeName: 'golden-hour', label: 'Golden Hour', icon: 'sunny-outline', activeIcon: 'sunny' },
  { routeName: 'atmosphere', label: 'Atmosphere', icon: 'partly-sunny-outline', activeIcon: 'partly-sunny' },
  { routeName: 'gallery', label: 'Gallery', icon: 'images-outline', activeIcon: 'images' },
  { routeName: 'explore', label: 'Explore', icon: 'earth-outline', activeIcon: 'earth' },
];
