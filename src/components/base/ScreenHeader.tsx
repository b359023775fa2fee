import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useHasLargeText } from '@/styles';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  leading: 'back' | 'close' | 'none';
  /** Defaults to going back in the navigation stack. */
  onLeadingPress?: () => void;
  /** A short summary beside the title. Large text leaves no room for it. */
  detail?: string;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  leading,
  onLeadingPress,
  detail,
  headerRight,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hasDetail = Boolean(detail) && !hasLargeText;
  return (
    <View style={styles.header}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'arrow-left' : 'close'}
          accessibilityLabel={t(leading)}
          onPress={onLeadingPress ?? (() => navigation?.goBack())}
        />
      )}
      <Text
        role="heading"
        variant={leading === 'none' ? 'title' : 'section'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={[styles.title, !hasDetail && styles.fill]}
      >
        {title}
      </Text>
      {hasDetail && (
        <Text variant="caption" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
      {headerRight}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
  fill: { flexGrow: 1 },
  detail: { flexGrow: 1, flexBasis: 0, minWidth: 48 },
}));
