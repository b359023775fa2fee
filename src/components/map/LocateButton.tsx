import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/base';
import { useConfirm, useFeedback } from '@/hooks';
import { type PermissionStatus, useServices } from '@/services';

interface LocateButtonProps {
  hasLocation: boolean;
  requestPermission: () => Promise<PermissionStatus>;
  /** Called once the permission is granted, possibly before the first fix. */
  onLocate: () => void;
  style?: StyleProp<ViewStyle>;
}

export function LocateButton({
  hasLocation,
  requestPermission,
  onLocate,
  style,
}: LocateButtonProps) {
  const { t } = useTranslation(['map', 'common']);
  const { systemSettings } = useServices();
  const { showInfo } = useFeedback();
  const confirm = useConfirm();

  const locateUser = async () => {
    if (hasLocation) {
      onLocate();
    } else if ((await requestPermission()) === 'granted') {
      onLocate();
      showInfo(t('locate.searching'));
    } else {
      const shouldOpenSettings = await confirm({
        title: t('locate.deniedTitle'),
        message: t('locate.deniedMessage'),
        confirmLabel: t('common:openSettings'),
      });
      if (shouldOpenSettings) await systemSettings.openSettings();
    }
  };

  return (
    <IconButton
      icon={hasLocation ? 'crosshairs-gps' : 'crosshairs-question'}
      variant="floating"
      accessibilityLabel={t('locate.label')}
      onPress={() => void locateUser()}
      style={style}
    />
  );
}
