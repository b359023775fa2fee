import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, type Tone, useIsNarrow } from '@/styles';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface StatTileProps {
  value: string;
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shares the width of its row with its siblings. */
export function StatTile({ value, label, icon, leading, tone, onPress, style }: StatTileProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Card
      padding="ms"
      accessibilityLabel={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.stacked, style]}
    >
      {icon ? <IconBadge icon={icon} tone={tone} size={38} /> : leading}
      <View style={!isNarrow && styles.texts}>
        <Text variant="section" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {value}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  texts: { flex: 1 },
  value: { lineHeight: 26 },
}));
