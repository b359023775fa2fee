import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, PressableScale, Text } from '@/components/base';
import { useFormat } from '@/hooks';
import type { ItemLocationState, ItemLocationStatus } from '@/hooks/map/useItemLocation';
import { createStyles, MIN_TARGET_SIZE } from '@/styles';

const STATUS_ICONS: Record<ItemLocationStatus, IconName> = {
  locating: 'crosshairs',
  ready: 'crosshairs-gps',
  imprecise: 'alert',
  unavailable: 'crosshairs-off',
  denied: 'crosshairs-off',
};

interface GpsChipProps {
  locationState: ItemLocationState;
  onPress: () => void;
}

export function GpsChip({ locationState: { location, status }, onPress }: GpsChipProps) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const accuracyMetres = location?.accuracyMetres ?? null;
  const isManual = status === 'ready' && accuracyMetres === null;
  const label = isManual
    ? t('gps.manual')
    : t(`gps.${status}`, { accuracy: formatDistance(Math.max(1, accuracyMetres ?? 0)) });
  const color = status === 'ready' || status === 'locating' ? 'onDeep' : 'rewardOnDeep';

  return (
    <PressableScale
      accessibilityLabel={t('gps.adjust', { state: label })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon name={isManual ? 'map-marker-check' : STATUS_ICONS[status]} size={18} color={color} />
        <Text
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: spacing.ms,
    borderWidth: 1,
    borderColor: colors.darkGlassRim,
    borderRadius: radii.round,
    backgroundColor: colors.darkGlass,
  },
  label: { flexShrink: 1 },
}));
