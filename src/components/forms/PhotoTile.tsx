import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, IconBadge, PressableScale, RemotePhoto, Text } from '@/components/base';
import { createStyles, useTheme } from '@/styles';

interface PhotoTileProps {
  uri: string | undefined;
  isPreparing: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The chosen photo with a Change button, or a button that adds one. */
export function PhotoTile({ uri, isPreparing, onPress, style }: PhotoTileProps) {
  const { t } = useTranslation('queue');
  const { colors } = useTheme();
  const styles = useStyles();

  if (!uri) {
    return (
      <PressableScale
        accessibilityLabel={t('form.addPhoto')}
        disabled={isPreparing}
        onPress={() => onPress()}
        style={[styles.tile, styles.empty, style]}
      >
        {isPreparing ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <IconBadge icon="camera-plus-outline" size={52} isFilled />
        )}
        <Text variant="label" color="primary" align="center">
          {t('form.addPhoto')}
        </Text>
      </PressableScale>
    );
  }
  return (
    <View style={[styles.tile, style]}>
      <RemotePhoto uri={uri} accessibilityLabel={t('form.photo')} style={StyleSheet.absoluteFill} />
      <Button
        variant="floating"
        size="small"
        icon="camera"
        label={t('form.change')}
        accessibilityLabel={t('form.changePhoto')}
        isLoading={isPreparing}
        onPress={onPress}
        style={styles.changeButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: { minHeight: 156, overflow: 'hidden', borderRadius: radii.card },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.secondary,
    backgroundColor: colors.inset,
  },
  changeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm, maxWidth: '90%' },
}));
