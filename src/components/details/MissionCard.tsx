import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconBadge, type IconName, Text } from '@/components/base';
import { createStyles, type Tone } from '@/styles';

interface MissionCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  children?: ReactNode;
}

export function MissionCard({ icon, tone, title, description, children }: MissionCardProps) {
  const { t } = useTranslation('queue');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconBadge icon={icon} tone={tone} size={48} />
        <View style={styles.texts}>
          <Text variant="overline">{t('detail.mission')}</Text>
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption">{description}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  texts: { flex: 1 },
}));
