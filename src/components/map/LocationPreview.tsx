import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { PinImageName } from '@/components/art';
import { Button, Icon, Text } from '@/components/base';
import { type Coordinate, formatCoordinate } from '@/geo/coordinate';
import { STREET_ZOOM } from '@/geo/viewport';
import { useServices } from '@/services';
import { createStyles, useTheme } from '@/styles';

interface LocationPreviewProps {
  coordinate: Coordinate | null;
  pinImageName: PinImageName;
  isLocating?: boolean;
  /** Shows the button "Adjust", or "Place pin" without a coordinate. */
  onAdjust?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A small map with one pin and no gestures. */
export function LocationPreview({
  coordinate,
  pinImageName,
  isLocating = false,
  onAdjust,
  style,
}: LocationPreviewProps) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const styles = useStyles();
  const { MapView } = useServices().mapRenderer;
  const label = coordinate && t('preview.label', { position: formatCoordinate(coordinate) });

  return (
    <View style={[styles.frame, style]}>
      {coordinate && label ? (
        <View
          key={label}
          accessible
          role="img"
          accessibilityLabel={label}
          style={[StyleSheet.absoluteFill, styles.map, onAdjust && styles.belowButton]}
        >
          <MapView
            isInteractive={false}
            initialCamera={{ center: coordinate, zoom: STREET_ZOOM }}
            markers={[
              { id: 'preview', coordinate, imageName: pinImageName, accessibilityLabel: label },
            ]}
          />
        </View>
      ) : (
        <View style={styles.placeholder}>
          {isLocating ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="map-marker-question-outline" size={28} color="muted" />
          )}
          <Text variant="caption" align="center">
            {t(isLocating ? 'preview.locating' : 'preview.missing')}
          </Text>
        </View>
      )}
      {onAdjust && (
        <Button
          label={t(coordinate ? 'preview.adjust' : 'preview.place')}
          icon="crosshairs-gps"
          variant="floating"
          size="small"
          onPress={onAdjust}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    minHeight: 156,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  map: { pointerEvents: 'none' },
  // Extends the map past the frame's bottom edge, which moves the pin clear of the button.
  belowButton: { bottom: -64 },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: 60,
  },
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm, maxWidth: '90%' },
}));
