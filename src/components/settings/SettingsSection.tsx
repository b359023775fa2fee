import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup, SectionHeader } from '@/components/base';
import { createStyles } from '@/styles';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader variant="overline" title={title} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ section: { gap: spacing.sm } }));
