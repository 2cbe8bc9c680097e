import { screen, within } from '@testing-library/react-native';

export function getHeroQueries() {
  return within(screen.getByTestId('golden-hour-hero'));
}

/** Returns what a screen reader announces for the Light times row with `title`. */
export function getLightTimeLabel(title: string): string {
  return screen.getByRole('listitem', { name: new RegExp(`^${title}, `) }).props['aria-label'];
}
