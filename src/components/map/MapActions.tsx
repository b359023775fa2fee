import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient, Icon, type IconName, PressableScale, Text } from '@/components/base';
import { createStyles, lightTheme, type Tone, tones, useIsNarrow } from '@/styles';

const SCAN_BUTTON_SIZE = 84;

interface SideActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function SideAction({ label, icon, tone, onPress }: SideActionProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <PressableScale
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.sideAction, isNarrow && styles.stacked]}
    >
      <Icon name={icon} size={20} color={tones[tone].fill} />
      <Text
        variant="button"
        color={tones[tone].text}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.sideLabel}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

interface MapActionsProps {
  onReport: () => void;
  onScan: () => void;
  onPlant: () => void;
}

export function MapActions({ onReport, onScan, onPlant }: MapActionsProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SideAction label={t('actions.report')} icon="alert" tone="report" onPress={onReport} />
      <PressableScale
        accessibilityLabel={t('actions.scan')}
        onPress={onScan}
        style={styles.scanRim}
      >
        <View style={styles.scan}>
          <Gradient colors={[lightTheme.colors.primary, lightTheme.colors.deepGreenLight]} />
          <Icon name="camera" size={30} color="onDeep" />
          <Text variant="button" color="onDeep" maxFontSizeMultiplier={1.1}>
            {t('actions.scan')}
          </Text>
        </View>
      </PressableScale>
      <SideAction label={t('actions.plant')} icon="sprout" tone="planting" onPress={onPlant} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  sideAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    maxWidth: 116,
    minHeight: 52,
    paddingHorizontal: 6,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.glassRim,
    backgroundColor: colors.glass,
    ...shadows.floating,
  },
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: spacing.xs },
  sideLabel: { flexShrink: 1 },
  scanRim: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colors.onDeep,
    ...shadows.floating,
  },
  scan: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: lightTheme.colors.primary,
  },
}));
