import { screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import type { ReactTestInstance } from 'react-test-renderer';

function listHostElements() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

function findRegion(element: ReactTestInstance | null, regionNames: readonly string[]): string {
  if (!element) return 'elsewhere';
  const { testID, role } = element.props;
  return (
    regionNames.find((name) => name === testID || name === role) ?? findRegion(element.parent, regionNames)
  );
}

/**
 * Returns the sorted regions in which `performAction` mounts or re-renders a host element, which gives it a new
 * props object. A region is the nearest ancestor whose testID or role is in `regionNames`, else "elsewhere".
 */
export async function listRerenderedRegions(
  regionNames: readonly string[],
  performAction: () => Promise<unknown>,
) {
  const previousProps = new Set(listHostElements().map((element) => element.props));
  await performAction();
  const rerenderedElements = listHostElements().filter((element) => !previousProps.has(element.props));
  return uniq(rerenderedElements.map((element) => findRegion(element, regionNames))).sort();
}
