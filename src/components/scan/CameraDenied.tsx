import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/base';
import { useServices } from '@/services';

interface CameraDeniedProps {
  /** Given while the system can still show its prompt. */
  onRequestPermission?: () => void;
  onClose: () => void;
}

export function CameraDenied({ onRequestPermission, onClose }: CameraDeniedProps) {
  const { t } = useTranslation(['scan', 'common']);
  const { systemSettings } = useServices();
  return (
    <Screen title={t('title')} leading="close" onLeadingPress={onClose}>
      <EmptyState
        illustration="camera"
        title={t('camera.deniedTitle')}
        message={t(onRequestPermission ? 'camera.requestMessage' : 'camera.deniedMessage')}
        action={
          onRequestPermission
            ? { label: t('camera.allow'), icon: 'camera', onPress: onRequestPermission }
            : {
                label: t('common:openSettings'),
                icon: 'cog',
                onPress: () => void systemSettings.openSettings(),
              }
        }
      />
    </Screen>
  );
}
