import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EitCoin, Logo } from '@/components/art';
import { IconButton, PressableScale, Text } from '@/components/base';
import { useSession } from '@/hooks';
import { usePendingCount } from '@/hooks/queue';
import { createStyles, MIN_TARGET_SIZE, useIsNarrow } from '@/styles';

const LOGO_SIZE = 32;

export function MapTopBar() {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();
  const balance = t('common:eitAmount', { amount: useSession().user.eitBalance });
  const isNarrow = useIsNarrow();
  const pendingCount = usePendingCount();

  return (
    <View style={styles.bar}>
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Text role="heading" variant={isNarrow ? 'subtitle' : 'section'} maxFontSizeMultiplier={1}>
          {t('common:appName')}
        </Text>
      </View>
      <PressableScale
        accessibilityLabel={t('balance', { balance })}
        onPress={() => navigation.navigate('Tabs', { screen: 'Me' })}
        style={styles.balanceTarget}
      >
        <View style={styles.balance}>
          <EitCoin size={20} />
          <Text variant="captionStrong" color="rewardText" maxFontSizeMultiplier={1.3}>
            {balance}
          </Text>
        </View>
      </PressableScale>
      <IconButton
        icon={pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
        variant="plain"
        badgeCount={pendingCount}
        accessibilityLabel={t('queue', { count: pendingCount })}
        onPress={() => navigation.navigate('WaitingToSend')}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    marginHorizontal: spacing.md,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.glassRim,
    backgroundColor: colors.glass,
    ...shadows.floating,
  },
  // A name that does not fit beside the balance wraps out of view instead of being cut off.
  brand: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    height: LOGO_SIZE,
    overflow: 'hidden',
  },
  balanceTarget: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radii.round,
    backgroundColor: colors.rewardTint,
  },
}));
