import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { PinImageName } from '@/components/art';
import { FieldError, Notice, Text } from '@/components/base';
import { LocationPreview } from '@/components/map/LocationPreview';
import { PinPlacementModal } from '@/components/map/PinPlacementModal';
import type { Coordinate } from '@/geo/coordinate';
import type { ItemFormState } from '@/hooks/forms/useItemForm';
import { createStyles } from '@/styles';

import { PhotoTile } from './PhotoTile';

/** At a font scale of 1. A narrower tile would break its button's label. */
const MIN_TILE_WIDTH = 136;

interface PhotoAndLocationFieldsProps {
  itemForm: ItemFormState;
  pinImageName: PinImageName;
  /** Where pin placement starts when there is no fix. */
  fallbackCoordinate: Coordinate | null;
  areErrorsVisible: boolean;
}

export function PhotoAndLocationFields({
  itemForm: { photoUri, isPreparingPhoto, openPhotoMenu, location, status, setManualLocation },
  pinImageName,
  fallbackCoordinate,
  areErrorsVisible,
}: PhotoAndLocationFieldsProps) {
  const { t } = useTranslation('queue');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isPlacingPin, setIsPlacingPin] = useState(false);
  const columnStyle = [styles.column, { flexBasis: MIN_TILE_WIDTH * fontScale }];
  const isLocationReady = status === 'ready';

  return (
    <>
      <View style={styles.row}>
        <View style={columnStyle}>
          <Text variant="overline">{t('form.photo')}</Text>
          <PhotoTile uri={photoUri} isPreparing={isPreparingPhoto} onPress={openPhotoMenu} />
          {areErrorsVisible && !photoUri && <FieldError message={t('form.photoRequired')} />}
        </View>
        <View style={columnStyle}>
          <Text variant="overline">{t('form.location')}</Text>
          <LocationPreview
            coordinate={isLocationReady ? location : null}
            pinImageName={pinImageName}
            isLocating={status === 'locating'}
            onAdjust={() => setIsPlacingPin(true)}
          />
          {areErrorsVisible && !isLocationReady && (
            <FieldError message={t('form.locationRequired')} />
          )}
        </View>
      </View>
      {!isLocationReady && status !== 'locating' && (
        <Notice tone="info" icon="map-marker-off" message={t(`form.locationHint.${status}`)} />
      )}
      <PinPlacementModal
        isVisible={isPlacingPin}
        initialCoordinate={location ?? fallbackCoordinate}
        pinImageName={pinImageName}
        onConfirm={(coordinate) => {
          setManualLocation(coordinate);
          setIsPlacingPin(false);
        }}
        onCancel={() => setIsPlacingPin(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
}));
