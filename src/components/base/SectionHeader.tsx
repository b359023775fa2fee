import { View } from 'react-native';

import { createStyles } from '@/styles';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  variant?: 'section' | 'subtitle' | 'overline';
}

export function SectionHeader({ title, detail, variant = 'section' }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant={variant} style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
