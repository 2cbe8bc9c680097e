import { BackHandler, Dimensions, TextInput } from 'react-native';

/** Supplies the React Native APIs that the app or its libraries call and that react-native-web lacks. */
export function installNativeApiStandIns(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

  // The browser tests set this attribute to emulate the phone's text size.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });

  // Escape is the Android back button: the newest listener that returns true consumes it.
  const backListeners = new Set<() => unknown>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: () => unknown) {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    },
  });
  document.addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') [...backListeners].reverse().some((listener) => listener());
  });
}
