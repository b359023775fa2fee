import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '@/styles';

import { FullScreenModal } from './FullScreenModal';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ENTRY_OFFSET = 240;
const DISMISS_OFFSET = 96;
const SLIDE_TIMING = { duration: 200 };

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False for content that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Its content is mounted only while it is visible. */
export function Sheet({ isVisible, ...panelProps }: SheetProps) {
  return (
    <FullScreenModal
      isTransparent
      isVisible={isVisible}
      accessibilityLabel={panelProps.title}
      onClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </FullScreenModal>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_OFFSET) scheduleOnRN(onClose);
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      {/* Not a Pressable, which would take the focus. The Close button serves screen readers. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[styles.dismissArea, { marginTop: insets.top }]}
      />
      <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text role="heading" variant="section" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="plain"
                accessibilityLabel={t('close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1, minHeight: spacing.md },
  panel: {
    flexShrink: 1,
    boxShadow: `0 0 0 1px ${colors.border}`,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.ms, padding: spacing.md, paddingTop: spacing.xs },
  shrinkable: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.ms,
  },
}));
