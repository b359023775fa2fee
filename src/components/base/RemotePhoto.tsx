import { Image } from 'expo-image';
import { type ReactNode, use, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getMediaUrl } from '@/api/media';
import { useServices } from '@/services';
import { SessionContext } from '@/session/contexts';
import { createStyles } from '@/styles';

import { Icon } from './Icon';

interface RemotePhotoProps {
  photoKey?: string | null;
  /** A local file or a full URL. Takes precedence over `photoKey`. */
  uri?: string | null;
  isThumbnail?: boolean;
  /** False shows the photo without a fade, as a view capture needs. */
  isAnimated?: boolean;
  contentFit?: 'cover' | 'contain';
  /** Omit it when text beside the photo says the same. */
  accessibilityLabel?: string;
  /** Shown when there is no photo or it fails to load. */
  fallback?: ReactNode;
  onLoadEnd?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function RemotePhoto({
  photoKey,
  uri,
  isThumbnail = false,
  isAnimated = true,
  contentFit = 'cover',
  accessibilityLabel,
  fallback = <Icon name="image-off-outline" size={28} color="muted" />,
  onLoadEnd,
  style,
}: RemotePhotoProps) {
  const { config } = useServices();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const variantPath = isThumbnail ? '/thumbnail' : '';
  const sourceUri = uri ?? (photoKey && getMediaUrl(config.apiUrl, photoKey) + variantPath);
  // The photo of a hidden item is served only to its author and to moderators.
  const sessionToken = use(SessionContext)?.token;
  const token = uri ? undefined : sessionToken;
  const source = useMemo(
    () => ({
      uri: sourceUri ?? undefined,
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    }),
    [sourceUri, token],
  );

  return (
    <View style={[styles.frame, style]}>
      {sourceUri && sourceUri !== failedUri ? (
        <Image
          source={source}
          recyclingKey={sourceUri}
          contentFit={contentFit}
          transition={isAnimated ? 150 : 0}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel ?? ''}
          onError={() => setFailedUri(sourceUri)}
          onLoadEnd={onLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
}));
