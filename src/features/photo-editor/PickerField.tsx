import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { FieldGroup } from './FieldGroup';

interface PickerFieldProps {
  label: string;
  text: string;
  icon: IconName;
  isPlaceholder?: boolean;
  hint?: string;
  onPress(): void;
}

/** A button that looks like a text field and opens a picker. */
export function PickerField({
  label,
  text,
  icon,
  isPlaceholder,
  hint,
  onPress,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <FieldGroup label={label} hint={hint}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.box}>
        <Text color={isPlaceholder ? 'textSecondary' : 'text'} style={styles.text}>
          {text}
        </Text>
        <Icon name={icon} size={18} color="primary" />
      </Touchable>
    </FieldGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 51,
    paddingLeft: 14,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1, fontSize: 16 },
}));
