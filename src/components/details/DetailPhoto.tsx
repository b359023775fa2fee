import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, useWindowDimensions, type ViewStyle } from 'react-native';

import { FullScreenModal, PressableScale, RemotePhoto, Screen } from '@/components/base';
import { createStyles } from '@/styles';

const WINDOW_HEIGHT_RATIO = 0.28;

interface DetailPhotoProps {
  title: string;
  uri?: string;
  photoKey: string | null;
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Proportional to the window, so that a small phone still shows the text below the photo. */
export function useDetailPhotoHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

/** A cropped photo that opens uncropped on a tap. */
export function DetailPhoto({ title, style, ...photoProps }: DetailPhotoProps) {
  const { t } = useTranslation('queue');
  const styles = useStyles();
  const height = useDetailPhotoHeight();
  const [isExpanded, setIsExpanded] = useState(false);
  const closePhoto = () => setIsExpanded(false);
  return (
    <>
      <PressableScale
        accessibilityLabel={t('detail.openPhoto')}
        onPress={() => setIsExpanded(true)}
      >
        <RemotePhoto {...photoProps} style={[styles.cropped, { height }, style]} />
      </PressableScale>
      <FullScreenModal isVisible={isExpanded} accessibilityLabel={title} onClose={closePhoto}>
        <Screen
          title={title}
          leading="close"
          onLeadingPress={closePhoto}
          isScrollable={false}
          hasPadding={false}
        >
          <RemotePhoto
            {...photoProps}
            contentFit="contain"
            accessibilityLabel={t('form.photo')}
            style={styles.expanded}
          />
        </Screen>
      </FullScreenModal>
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  cropped: { borderRadius: radii.hero },
  expanded: { flex: 1, backgroundColor: colors.background },
}));
