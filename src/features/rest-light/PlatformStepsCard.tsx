import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { REST_LIGHT_STEPS } from '@/content/restLightSteps';
import { SPACING } from '@/theme';

export function PlatformStepsCard(): ReactElement {
  const { title, steps } = REST_LIGHT_STEPS[Platform.OS === 'android' ? 'android' : 'ios'];
  return (
    <Card title={title}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="heading" color="primary" isTabular>
            {index + 1}
          </Text>
          <Text style={styles.instruction}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  instruction: { flex: 1 },
});
