import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '@/styles';

import { OverlayHost } from './OverlayHost';

interface FullScreenModalProps {
  isVisible: boolean;
  /** Called for the Android back button. */
  onClose: () => void;
  /** Leaves the screen behind visible, and leaves the animation to the content. */
  isTransparent?: boolean;
  accessibilityLabel?: string;
  children: ReactNode;
}

export function FullScreenModal({
  isVisible,
  onClose,
  isTransparent = false,
  accessibilityLabel,
  children,
}: FullScreenModalProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent={isTransparent}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isTransparent || isMotionReduced ? 'none' : 'slide'}
      accessibilityLabel={accessibilityLabel}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView style={[styles.root, !isTransparent && styles.opaque]}>
        {children}
        <OverlayHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1 },
  opaque: { backgroundColor: colors.background },
}));
