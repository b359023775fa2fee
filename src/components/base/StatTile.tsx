import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, type Tone } from '@/styles';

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
  return (
    <Card
      padding="ms"
      accessibilityLabel={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {icon ? <IconBadge icon={icon} tone={tone} size={38} /> : leading}
      <View style={styles.texts}>
        <Text variant="section" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {value}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  value: { lineHeight: 26 },
}));
