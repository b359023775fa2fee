import type { ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '@/styles';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** A tab has a large title and no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Stays visible below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a FlashList. */
  isScrollable?: boolean;
  hasPadding?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  isTab = false,
  leading = isTab ? 'none' : 'back',
  onLeadingPress,
  detail,
  headerRight,
  footer,
  isScrollable = true,
  hasPadding = true,
  onRefresh,
  isRefreshing = false,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focusedInputScroll = useFocusedInputScroll();
  const bottomInset = isTab ? 0 : insets.bottom;
  const hasBottom = Boolean(footer) || bottomInset > 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, { marginTop: insets.top }]}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            leading={leading}
            onLeadingPress={onLeadingPress}
            detail={detail}
            headerRight={headerRight}
          />
        )}
        {isScrollable ? (
          <ScrollView
            {...focusedInputScroll}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, hasPadding && styles.padded]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.primary}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, hasPadding && styles.padded]}>{children}</View>
        )}
        <View style={[styles.bottom, { paddingBottom: bottomInset }, hasBottom && styles.fade]}>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.md },
  padded: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  bottom: { backgroundColor: colors.background },
  /** Content fades out above the footer instead of being cut. */
  fade: { boxShadow: `0 -4px 8px 2px ${colors.background}` },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.ms,
  },
}));
