import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { EitCoin } from '@/components/art';
import type { FeedbackMessage } from '@/feedback/overlayStore';
import { useServices } from '@/services';
import { createStyles, useHasLargeText } from '@/styles';

import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';
import { Text } from './Text';

const STATUS_DURATIONS_MS = { success: 3500, award: 3500, info: 7000 };

const BADGES = {
  success: { icon: 'check', tone: 'primary' },
  info: { icon: 'information-variant', tone: 'info' },
  error: { icon: 'exclamation', tone: 'error' },
} as const;

interface StatusCardProps {
  message: FeedbackMessage;
  onDismiss: (messageId: number) => void;
}

/** An error stays until it is dismissed. Other cards leave by themselves and let touches through. */
export function StatusCard({ message: { id, kind, title, text }, onDismiss }: StatusCardProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [isCopied, setIsCopied] = useState(false);
  const fullText = [title, text].filter(Boolean).join('. ');
  const isAward = kind === 'award';
  const badge = isAward ? (
    <EitCoin size={36} />
  ) : (
    <IconBadge {...BADGES[kind]} size={32} isFilled />
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(fullText);
    if (kind === 'error') return;
    const timerId = setTimeout(() => onDismiss(id), STATUS_DURATIONS_MS[kind]);
    return () => clearTimeout(timerId);
  }, [fullText, id, kind, onDismiss]);

  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={[
        styles.card,
        isAward && styles.award,
        kind === 'error' ? styles.error : styles.passive,
      ]}
    >
      {!hasLargeText && badge}
      <View accessible role={kind === 'error' ? 'alert' : 'status'} style={styles.texts}>
        {title ? (
          <Text variant="subtitle" color={isAward ? 'rewardText' : 'heading'}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant={title ? 'caption' : 'label'} color="heading" maxFontSizeMultiplier={1.6}>
            {text}
          </Text>
        ) : null}
      </View>
      {kind === 'error' && (
        <View style={!hasLargeText && styles.actionRow}>
          <IconButton
            variant="plain"
            icon={isCopied ? 'check' : 'content-copy'}
            accessibilityLabel={t(isCopied ? 'copied' : 'copy')}
            onPress={() => void clipboard.copyText(fullText).then(() => setIsCopied(true))}
          />
          <IconButton
            variant="plain"
            icon="close"
            accessibilityLabel={t('dismiss')}
            onPress={() => onDismiss(id)}
          />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  award: { borderColor: colors.reward, backgroundColor: colors.rewardTint },
  error: { borderColor: colors.error, paddingRight: spacing.xs },
  passive: { pointerEvents: 'none' },
  texts: { flex: 1 },
  actionRow: { flexDirection: 'row', marginLeft: -spacing.sm },
}));
