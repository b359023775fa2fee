import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen } from '@/components/base';
import { useSession } from '@/hooks';
import type { TabScreenProps } from '@/navigation/types';

export function MeScreen({ navigation }: TabScreenProps<'Me'>) {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  return (
    <Screen isTab title={user.displayName ?? undefined}>
      <ListGroup>
        <ListRow
          icon="cog-outline"
          title={t('title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}
