import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '@/components/art';
import { Card, Text } from '@/components/base';
import { createStyles, useHasLargeText } from '@/styles';

const FEATURES = ['leaves', 'stem', 'flowers'] as const;

export function RagweedAid() {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Card padding="ms" style={[styles.card, !hasLargeText && styles.row]}>
      <Illustration name="ragweed" size={96} />
      <View style={styles.texts}>
        <Text role="heading" variant="button">
          {t('ragweedAid.title')}
        </Text>
        {FEATURES.map((feature) => (
          <Text key={feature} variant="caption" color="text">
            {t(`ragweedAid.${feature}`)}
          </Text>
        ))}
        <Text variant="captionStrong" color="reportText">
          {t('ragweedAid.caution')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: spacing.xs },
}));
