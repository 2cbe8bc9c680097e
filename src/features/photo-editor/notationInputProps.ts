import type { TextInputProps } from 'react-native';

/** For values such as "1/250", "2s" and "6:41 PM", whose characters are not on a number pad. */
export const NOTATION_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'done',
} satisfies TextInputProps;
