import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, useHasLargeText, useTheme } from '@/styles';

import { Card } from './Card';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A picture in place of `icon`. The title is then set in the heading font. */
  leading?: ReactNode;
  value?: string;
  badgeCount?: number;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  badgeCount = 0,
  trailing,
  onPress,
  isDestructive = false,
  isLoading = false,
}: ListRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const valueText = value ? (
    <Text variant="caption" style={!hasLargeText && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon && !hasLargeText && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      {leading}
      <View style={styles.texts}>
        <Text variant={leading ? 'button' : 'body'} color={isDestructive ? 'error' : undefined}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {hasLargeText && valueText}
        {hasLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!hasLargeText && valueText}
      <CountBadge count={badgeCount} />
      {!hasLargeText && trailing}
      {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
      {onPress && !trailing && !isLoading && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="muted" />
        </View>
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      accessibilityLabel={[title, subtitle, value, badgeCount].filter(Boolean).join(', ')}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
  chevron: { marginHorizontal: -spacing.xs },
  pressed: { backgroundColor: colors.inset },
  texts: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
  stackedTrailing: { alignSelf: 'flex-start', marginTop: spacing.xs },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
}));
