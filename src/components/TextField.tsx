import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, FONT_FAMILIES, RADII, SPACING, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IsInSheetContext } from './sheet/IsInSheetContext';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  label: string;
  /** Keeps `label` for screen readers only; for a search field whose icon and placeholder say the same. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  onBlur?(): void;
  inputRef?(input: Pick<TextInput, 'focus'> | null | undefined): void;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  hint,
  error,
  onBlur,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="captionBold" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <Input
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
}));
