import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconDisc } from '@/components/IconDisc';
import { SkyScene } from '@/components/sky/SkyScene';
import { Text } from '@/components/Text';
import { useStores } from '@/state/AppContext';
import { useSetting } from '@/state/hooks/usePreferences';
import { SPACING, ThemeProvider } from '@/theme';
import { DARK_PALETTE } from '@/theme/palettes';
import { SKIES } from '@/theme/skyColors';

const PRIVACY_POINTS = [
  {
    icon: 'navigate-outline',
    title: 'Location only while the\u00A0app\u00A0is\u00A0open',
    detail: 'For the sun’s position and your\u00A0local\u00A0forecast.',
  },
  {
    icon: 'images-outline',
    title: 'Your photos stay on your\u00A0phone',
    detail: 'No account, no ads, no\u00A0tracking.',
  },
] as const;

export function OnboardingScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const stores = useStores();
  const [, setHasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  const [isRequesting, setIsRequesting] = useState(false);

  function completeOnboarding(): void {
    setHasCompletedOnboarding(true);
    // Unlike `replace`, this cannot stack a second copy of the tabs after a double tap.
    router.dismissTo('/horizon');
  }

  async function handleContinue(): Promise<void> {
    const { requestPermission, selectPosition } = stores.location.getState();
    setIsRequesting(true);
    if ((await requestPermission()) === 'granted') void selectPosition();
    completeOnboarding();
  }

  function handleChoosePlace(): void {
    completeOnboarding();
    router.navigate('/place-search');
  }

  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { paddingTop: insets.top }]}>
          <SkyScene skyColors={SKIES.golden} sunAltitudeDeg={-0.2} sunX={0.5} sunRadius={38} hasClouds />
          <View style={styles.titles}>
            <Text role="heading" variant="display" color="onSky">
              Longlight
            </Text>
            <Text color="onSky" align="center" style={styles.tagline}>
              {'Be there when the\u00A0light\u00A0is\u00A0right.'}
            </Text>
          </View>
        </View>
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <View style={styles.points}>
            {PRIVACY_POINTS.map(({ icon, title, detail }) => (
              <View key={title} accessible style={styles.point}>
                <IconDisc name={icon} size={44} color="primary" backgroundColor="skyTrack" />
                <View style={styles.pointTexts}>
                  <Text variant="label" color="onSky">
                    {title}
                  </Text>
                  <Text variant="caption" color="onSkySecondary">
                    {detail}
                  </Text>
                </View>
              </View>
            ))}
          </View>
          <View style={styles.actions}>
            <Button label="Continue" isBusy={isRequesting} onPress={handleContinue} />
            <Button
              label="Choose a place instead"
              variant="plain"
              isDisabled={isRequesting}
              onPress={handleChoosePlace}
              style={styles.plainButton}
            />
          </View>
        </View>
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: DARK_PALETTE.ground },
  content: { flexGrow: 1 },
  // The padding keeps the titles above the clouds on a short screen.
  hero: { flexGrow: 1, paddingBottom: 176 },
  titles: { flexGrow: 0.7, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  tagline: { fontSize: 17 },
  footer: { flexGrow: 0.2, gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
  points: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  point: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  pointTexts: { flex: 1 },
  actions: { gap: SPACING.sm },
  plainButton: { paddingHorizontal: 0 },
});
