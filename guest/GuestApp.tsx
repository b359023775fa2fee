import { useCallback, useEffect } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { GameKeySource } from '@/games/frame/GameKeys';
import type { Challenge } from '@/games/frame/types';
import { resolveLanguage } from '@/i18n/languages';
import { createStyles, useTheme } from '@/styles';
import { useAppFonts } from '@/styles/useAppFonts';

import { getChallengeId, subscribeToKeys } from './browser';
import { createGuestI18n } from './createGuestI18n';
import { ErrorNotice } from './ErrorNotice';
import { fetchChallenge } from './guestApi';
import { GuestSession } from './GuestSession';
import { useRequest } from './useRequest';

/** The games are drawn for a phone, so a wider window shows them in a column of this width. */
const COLUMN_WIDTH = 440;
const COLUMN_MAX_HEIGHT = 900;

const language = resolveLanguage(navigator.languages.map((tag) => tag.slice(0, 2)));
const i18n = createGuestI18n(language);
document.documentElement.lang = language;

export function GuestApp() {
  const styles = useStyles();
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;
  return (
    <I18nextProvider i18n={i18n}>
      <GameKeySource value={subscribeToKeys}>
        <GestureHandlerRootView role="main" style={styles.page}>
          <SafeAreaProvider style={[styles.column, isWide && styles.centredColumn]}>
            <ChallengeLoader />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </GameKeySource>
    </I18nextProvider>
  );
}

function ChallengeLoader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const areFontsLoaded = useAppFonts();
  const { data: challenge, error, send } = useRequest<Challenge>();
  const loadChallenge = useCallback(() => send(fetchChallenge(getChallengeId())), [send]);
  useEffect(loadChallenge, [loadChallenge]);

  if (challenge && areFontsLoaded) return <GuestSession challenge={challenge} />;
  return (
    <View style={styles.placeholder}>
      {error === undefined ? (
        <ActivityIndicator accessibilityLabel={t('loading')} size="large" color={colors.primary} />
      ) : (
        <ErrorNotice error={error} title={t('loadFailed')} onRetry={loadChallenge} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.deepTrack,
  },
  column: { width: '100%', overflow: 'hidden', backgroundColor: colors.background },
  centredColumn: { width: COLUMN_WIDTH, maxHeight: COLUMN_MAX_HEIGHT, borderRadius: radii.hero },
  placeholder: { flex: 1, justifyContent: 'center', padding: spacing.md },
}));
