import graduationCapIcon from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import openBookIcon from '@iconify-icons/fluent-emoji-flat/open-book';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GamesSummary } from '@/api/games';
import { FluentEmoji } from '@/components/art';
import { Card, ProgressBar, Text } from '@/components/base';
import { createStyles } from '@/styles';

/** The entries to EcoSchool and the Waste atlas. Without `summary` they show no progress. */
export function LearningCards({ summary }: { summary: GamesSummary | undefined }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const navigation = useNavigation();
  const hasPassed = summary?.hasPassedSchool;
  return (
    <View style={styles.row}>
      <LearningCard
        icon={graduationCapIcon}
        title={t('valley.school')}
        status={summary && t(hasPassed ? 'valley.schoolPassed' : 'valley.schoolOpen')}
        progress={hasPassed ? 1 : 0}
        onPress={() => navigation.navigate('EcoSchool')}
      />
      <LearningCard
        icon={openBookIcon}
        title={t('valley.atlas')}
        status={summary && t('valley.atlasProgress', summary.atlas)}
        progress={summary ? summary.atlas.foundCount / summary.atlas.kindCount : 0}
        onPress={() => navigation.navigate('WasteAtlas')}
      />
    </View>
  );
}

interface LearningCardProps {
  icon: ComponentProps<typeof FluentEmoji>['icon'];
  title: string;
  status: string | undefined;
  progress: number;
  onPress: () => void;
}

function LearningCard({ icon, title, status, progress, onPress }: LearningCardProps) {
  const styles = useStyles();
  const isComplete = progress === 1;
  return (
    <Card
      padding="ms"
      accessibilityLabel={status ? `${title}, ${status}` : title}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <FluentEmoji icon={icon} size={36} />
        <View style={styles.texts}>
          <Text variant="button">{title}</Text>
          {status && (
            <Text
              variant={isComplete ? 'captionStrong' : 'caption'}
              color={isComplete ? 'primary' : 'muted'}
            >
              {status}
            </Text>
          )}
        </View>
      </View>
      <View aria-hidden>
        <ProgressBar value={progress} accessibilityLabel={title} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexBasis: 160, justifyContent: 'space-between', gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
