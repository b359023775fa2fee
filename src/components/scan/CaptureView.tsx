import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, PressableScale, Text } from '@/components/base';
import { useFeedback } from '@/hooks';
import {
  UPLOAD_PHOTO_SIZE_PX,
  useIsForeground,
  useServices,
  type ViewfinderHandle,
} from '@/services';
import { createStyles, spacing, useTheme } from '@/styles';

const SHUTTER_SIZE = 80;

interface CaptureViewProps {
  hint: string;
  /** Receives a temporary JPEG of the upload size. */
  onCapture: (photoUri: string) => void;
}

export function CaptureView({ hint, onCapture }: CaptureViewProps) {
  const { t } = useTranslation(['scan', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { camera, crashReporter, haptics, mediaFiles } = useServices();
  const { showError } = useFeedback();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');

  const capture = useMutation({
    mutationFn: async (viewfinder: ViewfinderHandle) => {
      haptics.play('capture');
      const originalUri = await viewfinder.capturePhoto();
      const photoUri = await mediaFiles.downscalePhoto(originalUri, UPLOAD_PHOTO_SIZE_PX);
      mediaFiles.deleteFile(originalUri).catch(crashReporter.reportError);
      return photoUri;
    },
    onError: (error) => {
      crashReporter.reportError(error);
      showError(t('camera.captureFailed'));
    },
  });
  const capturePhoto = () => {
    if (viewfinderRef.current)
      capture.mutate(viewfinderRef.current, { onSuccess: (uri) => onCapture(uri) });
  };

  if (cameraState === 'failed') {
    return (
      <View style={styles.failure}>
        <Icon name="camera-off-outline" size={48} color="onDeep" />
        <Text color="onDeep" align="center">
          {t('camera.failed')}
        </Text>
        <Button
          label={t('common:retry')}
          icon="refresh"
          variant="outline"
          onPress={() => setCameraState('starting')}
        />
      </View>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + spacing.md }]}>
      <camera.Viewfinder
        ref={viewfinderRef}
        isActive={isFocused && isForeground}
        onReady={() => setCameraState('ready')}
        onError={() => setCameraState('failed')}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.frameArea}>
        <View style={styles.frame} />
      </View>
      <View style={styles.hint}>
        <Text variant="label" color="onDeep" align="center" maxFontSizeMultiplier={1.5}>
          {hint}
        </Text>
      </View>
      <PressableScale
        accessibilityLabel={t('camera.shutter')}
        disabled={cameraState !== 'ready' || capture.isPending}
        onPress={capturePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {cameraState === 'ready' && !capture.isPending ? null : (
            <ActivityIndicator aria-hidden color={colors.deepGreen} />
          )}
        </View>
      </PressableScale>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.md },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  // Centred on the photo, not between the controls, so that a centre crop keeps the leaf.
  frameArea: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    width: '76%',
    maxHeight: '42%',
    aspectRatio: 0.85,
    borderWidth: 3,
    borderColor: colors.onDeep,
    borderRadius: spacing.xs,
    borderTopLeftRadius: 140,
    borderBottomRightRadius: 140,
    opacity: 0.92,
  },
  hint: {
    marginHorizontal: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.darkGlass,
  },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 5,
    borderWidth: 4,
    borderColor: colors.onDeep,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.onDeep,
  },
}));
