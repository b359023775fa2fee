import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/base';

/** The action of an empty state that a first scan would fill. */
export function useScanAction(): ButtonAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('scanTree'), icon: 'camera', onPress: () => navigation.navigate('Scan') };
}
