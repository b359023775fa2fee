import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EitCoin } from '@/components/art/EitCoin';
import { createStyles } from '@/styles';

import { Text } from './Text';

export function EitBadge({ amount }: { amount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <EitCoin size={18} />
      <Text variant="small" color="rewardOnDeep" maxFontSizeMultiplier={1.2}>
        {t('eitGain', { amount })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.deepGreen,
  },
}));
