import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, PressableScale, Sheet, Text } from '@/components/base';
import { type Coordinate } from '@/geo/coordinate';
import { containsCoordinate, getBoundingBox, type MapViewport } from '@/geo/viewport';
import { useNearbyMissionsQuery } from '@/hooks/map/useNearbyMissionsQuery';
import type { MapPin } from '@/map/mapPins';
import { createStyles, MIN_TARGET_SIZE } from '@/styles';

import { PinList } from './PinList';

interface NearbyMissionsProps {
  viewport: MapViewport | null;
  userLocation: Coordinate | null;
  onPinPress: (pin: MapPin) => void;
}

/** The missions nearest to the user or, when the user is out of view, to the map's centre. */
export function NearbyMissions({ viewport, userLocation, onPinPress }: NearbyMissionsProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isUserInView =
    viewport !== null &&
    userLocation !== null &&
    containsCoordinate(getBoundingBox(viewport), userLocation);
  const { data: missions = [] } = useNearbyMissionsQuery(
    isUserInView ? userLocation : (viewport?.center ?? null),
  );

  if (missions.length === 0) return null;
  const label = t('nearby.pill', { count: missions.length });
  return (
    <>
      <PressableScale
        accessibilityLabel={label}
        onPress={() => setIsSheetVisible(true)}
        style={styles.pill}
      >
        <Icon name="flag-variant" size={18} color="rewardOnDeep" />
        <Text
          variant="captionStrong"
          color="onDeep"
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="chevron-up" size={18} color="onDeep" />
      </PressableScale>
      <Sheet
        isVisible={isSheetVisible}
        title={t('nearby.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text variant="caption">{t(isUserInView ? 'nearby.fromUser' : 'nearby.fromCentre')}</Text>
        <PinList
          pins={missions}
          onPinPress={(pin) => {
            setIsSheetVisible(false);
            onPinPress(pin);
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.ms,
    borderWidth: 1,
    borderColor: colors.darkGlassRim,
    borderRadius: radii.round,
    backgroundColor: colors.deepGreen,
    ...shadows.floating,
  },
  label: { flexShrink: 1 },
}));
