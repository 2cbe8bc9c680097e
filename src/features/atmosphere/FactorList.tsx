import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import type { HorizonEventKind } from '@/domain/horizon/horizonEvents';
import {
  explainFactor,
  formatFactorPoints,
  formatFactorValue,
  SKY_FACTOR_NAMES,
} from '@/domain/scoring/describeSky';
import { BASE_POINTS, type SkyFactor, type SkyFactorId, type SkyScore } from '@/domain/scoring/skyScore';
import { useUnitSystem } from '@/state/hooks/usePreferences';
import { SPACING } from '@/theme';
import type { Tone } from '@/theme/tones';

interface FactorListProps {
  skyScore: SkyScore;
  event: HorizonEventKind;
}

const FACTOR_ICONS: Record<SkyFactorId, IconName> = {
  highCloud: 'partly-sunny-outline',
  midCloud: 'cloud-outline',
  lowCloud: 'cloud',
  humidity: 'water-outline',
  visibility: 'eye-outline',
};

const EFFECT_TONES: Record<SkyFactor['effect'], Tone> = {
  helps: 'success',
  hurts: 'error',
  neutral: 'neutral',
};

/** At the default text size. In a narrower list the explanations need the space of the icons. */
const MIN_WIDTH_WITH_ICONS = 310;

/** A header and the five factors, for a card or a sheet. */
export function FactorList({ skyScore, event }: FactorListProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { width, onLayout } = useMeasuredWidth();
  const hasIcons = width >= MIN_WIDTH_WITH_ICONS * useWindowDimensions().fontScale;

  return (
    <View onLayout={onLayout} style={styles.list}>
      <SectionHeader
        title="What shapes the sky"
        accessory={
          <Text variant="caption" color="textSecondary">
            From a base of {BASE_POINTS}
          </Text>
        }
      />
      {skyScore.factors.map((factor) => {
        const name = SKY_FACTOR_NAMES[factor.id];
        const valueText = formatFactorValue(factor, unitSystem);
        const explanation = explainFactor(factor, skyScore.weather, event);
        const pointsText = formatFactorPoints(factor);
        return (
          <View
            key={factor.id}
            accessible
            role="group"
            aria-label={`${name}, ${valueText}, ${explanation}, ${pointsText}`}
          >
            <ListRow
              icon={hasIcons ? FACTOR_ICONS[factor.id] : undefined}
              title={name}
              subtitle={`${valueText} · ${explanation}`}
              trailing={<Badge label={pointsText} tone={EFFECT_TONES[factor.effect]} />}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
