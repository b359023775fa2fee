import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import hedgehog from '@assets/games/waste/hedgehog.png';

import { Card, ProgressBar, Text } from '@/components/base';
import { Picture } from '@/games/quiz/Picture';
import { createStyles, lightTheme, useHasLargeText } from '@/styles';

interface AtlasProgressCardProps {
  foundCount: number;
  kindCount: number;
}

export function AtlasProgressCard({ foundCount, kindCount }: AtlasProgressCardProps) {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Card variant="deep" style={styles.card}>
      <View style={styles.progress}>
        <Text color="onDeep">
          <Text variant="title" color="onDeep">
            {foundCount}
          </Text>{' '}
          {t('atlas.foundOfTotal', { total: kindCount })}
        </Text>
        <ProgressBar
          value={foundCount / kindCount}
          accessibilityLabel={t('atlas.progress')}
          tone="reward"
          height={10}
        />
        {(foundCount === 0 || foundCount === kindCount) && (
          <Text variant="caption" color="onDeepMuted">
            {t(foundCount === 0 ? 'atlas.emptyHint' : 'atlas.complete')}
          </Text>
        )}
      </View>
      {!hasLargeText && (
        <View style={styles.mascot}>
          <Picture source={hedgehog} size={42} style={styles.hedgehog} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
  mascot: { padding: 9, borderRadius: radii.round, backgroundColor: lightTheme.colors.rewardTint },
  // The drawing sits low in its square.
  hedgehog: { top: -5 },
}));
