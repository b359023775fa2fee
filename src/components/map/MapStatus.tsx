import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Illustration } from '@/components/art';
import { Button, type ButtonAction, Icon, Text } from '@/components/base';
import { useErrorMessage, useIsOnline } from '@/hooks';
import { createStyles, useHasLargeText, useTheme } from '@/styles';

interface StatusCardProps {
  leading: ReactNode;
  text: string;
  isProminent?: boolean;
  action?: ButtonAction;
}

function StatusCard({ leading, text, isProminent = false, action }: StatusCardProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="status" style={[styles.card, !action && styles.passive]}>
      {!(isProminent && hasLargeText) && leading}
      <View style={styles.texts}>
        <Text variant={isProminent ? 'subtitle' : 'captionStrong'} maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
        {action && <Button {...action} variant="link" size="small" />}
      </View>
    </View>
  );
}

interface MapStatusProps {
  query: Pick<UseQueryResult, 'error' | 'isSuccess' | 'isFetching' | 'isPlaceholderData'> & {
    refetch: () => unknown;
  };
  hasPins: boolean;
  /** Given while a filter is set. */
  onClearFilter?: () => void;
}

/** Says why the map shows no pins, or pins that may be out of date. */
export function MapStatus({ query, hasPins, onClearFilter }: MapStatusProps) {
  const { t } = useTranslation(['map', 'common']);
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <StatusCard
        leading={<Icon name="cloud-off-outline" size={18} color="muted" />}
        text={t('status.offline')}
      />
    );
  }
  if (query.error) {
    return (
      <StatusCard
        leading={<Icon name="alert-circle-outline" color="error" />}
        text={getErrorMessage(query.error)}
        action={{
          label: t('common:retry'),
          isLoading: query.isFetching,
          onPress: () => void query.refetch(),
        }}
      />
    );
  }
  if (hasPins) return null;
  if (!query.isSuccess || query.isPlaceholderData) {
    return (
      <StatusCard
        leading={<ActivityIndicator aria-hidden color={colors.primary} />}
        text={t('status.loading')}
      />
    );
  }
  return onClearFilter ? (
    <StatusCard
      isProminent
      leading={<Illustration name="search" size={72} />}
      text={t('status.noMatch')}
      action={{ label: t('status.clearFilter'), onPress: onClearFilter }}
    />
  ) : (
    <StatusCard
      isProminent
      leading={<Illustration name="emptyMap" size={72} />}
      text={t('status.empty')}
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.glassRim,
    backgroundColor: colors.glass,
    ...shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  texts: { flexShrink: 1, alignItems: 'flex-start' },
}));
