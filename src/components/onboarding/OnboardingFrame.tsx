import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo, Scene } from '@/components/art';
import { Card, Text } from '@/components/base';
import { createStyles, useTheme } from '@/styles';

const STEPS = ['email', 'code', 'profile', 'homeArea'] as const;
const MIN_HEIGHTS = { compactBrand: 500, fullBrand: 680 };

interface OnboardingFrameProps {
  step: (typeof STEPS)[number];
  children: ReactNode;
}

/** The landscape, the brand and the glass card that holds one step. */
export function OnboardingFrame({ step, children }: OnboardingFrameProps) {
  const { t } = useTranslation('onboarding');
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [visibleHeight, setVisibleHeight] = useState(windowHeight);
  const stepIndex = STEPS.indexOf(step);

  return (
    <View style={styles.screen}>
      <Scene name={isDark ? 'onboardingNight' : 'onboardingDay'} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
          contentContainerStyle={styles.content}
        >
          <Brand availableHeight={visibleHeight} />
          <Card variant="glass" style={[styles.card, { marginBottom: insets.bottom }]}>
            <View style={styles.stepRow}>
              <Text variant="overline" style={styles.fill}>
                {t('step', { number: stepIndex + 1, total: STEPS.length })}
              </Text>
              {STEPS.map((name, index) => (
                <View key={name} style={[styles.stepDash, index <= stepIndex && styles.reached]} />
              ))}
            </View>
            <Text role="heading" variant="title">
              {t(`${step}.title`)}
            </Text>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Shrinks on a small phone, and gives its room to the card while the keyboard is open. */
function Brand({ availableHeight }: { availableHeight: number }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();

  if (availableHeight < MIN_HEIGHTS.compactBrand) return null;
  if (availableHeight < MIN_HEIGHTS.fullBrand) {
    return (
      <View style={styles.compactBrand}>
        <Logo size={40} />
        <Text variant="title">{t('common:appName')}</Text>
      </View>
    );
  }
  return (
    <View style={styles.brand}>
      <Logo size={64} />
      <Text variant="display">{t('common:appName')}</Text>
      <Text color="heading" align="center" maxFontSizeMultiplier={1.3}>
        {t('tagline')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md, padding: spacing.md },
  brand: { alignItems: 'center', paddingTop: spacing.sm },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  card: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: spacing.ms, padding: 20 },
  stepRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stepDash: { width: 22, height: 6, borderRadius: radii.round, backgroundColor: colors.track },
  reached: { backgroundColor: colors.primary },
}));
