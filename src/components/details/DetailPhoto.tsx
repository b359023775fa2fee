import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenModal, PressableScale, RemotePhoto, Screen } from '@/components/base';
import { createStyles } from '@/styles';

export const DETAIL_PHOTO_HEIGHT = 240;

interface DetailPhotoProps {
  title: string;
  uri: string | undefined;
  photoKey: string | null;
  fallback: ReactNode;
}

/** A cropped photo that opens uncropped on a tap. */
export function DetailPhoto({ title, ...photoProps }: DetailPhotoProps) {
  const { t } = useTranslation('queue');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const closePhoto = () => setIsExpanded(false);
  return (
    <>
      <PressableScale
        accessibilityLabel={t('detail.openPhoto')}
        onPress={() => setIsExpanded(true)}
      >
        <RemotePhoto {...photoProps} style={styles.cropped} />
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
  cropped: { height: DETAIL_PHOTO_HEIGHT, borderRadius: radii.hero },
  expanded: { flex: 1, backgroundColor: colors.background },
}));
