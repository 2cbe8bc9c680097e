import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron or check mark of a pressable row, where it must not be a control. */
  trailing?: ReactNode;
  /** When defined, the row is one choice of several, and has a check mark if chosen. */
  isSelected?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <IconDisc
          name={icon}
          color={isSelected ? 'primary' : 'text'}
          backgroundColor={isSelected ? 'primaryContainer' : 'surfaceVariant'}
        />
      )}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );

  const isChoice = isSelected !== undefined;
  const indicator = isChoice ? (
    isSelected && <Icon name="checkmark" color="primary" />
  ) : (
    <Icon name="chevron-forward" size={18} color="textSecondary" />
  );
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {trailing ?? indicator}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  texts: { flex: 1 },
});
