import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RemotePhoto } from '@/components/base';
import { createStyles, spacing } from '@/styles';

/** Leaves the top bar and a strip of the photo visible above the sheet. */
const MIN_PHOTO_HEIGHT = 112;

interface ScanResultProps {
  photoUris: readonly string[];
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet over the scan's photos. */
export function ScanResult({ photoUris, footer, children }: ScanResultProps) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.photos, { minHeight: insets.top + MIN_PHOTO_HEIGHT }]}>
        {photoUris.map((uri, index) => (
          <RemotePhoto
            key={uri}
            uri={uri}
            accessibilityLabel={t('photoLabel', { position: index + 1 })}
            style={styles.photo}
          />
        ))}
      </View>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.ms }]}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  photos: { flexGrow: 1, flexDirection: 'row', gap: 2, marginBottom: -radii.hero },
  photo: { flex: 1 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  content: {
    gap: spacing.ms,
    paddingTop: 20,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
}));
