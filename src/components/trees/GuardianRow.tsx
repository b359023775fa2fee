import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tree } from '@/api/trees';
import { Avatar } from '@/components/art';
import { Icon, Text } from '@/components/base';
import { useFormat, useSession } from '@/hooks';
import { createStyles } from '@/styles';

const AVATAR_SIZE = 44;

export function GuardianRow({ tree }: { tree: Tree }) {
  const { t } = useTranslation('trees');
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { user } = useSession();
  const { guardian, guardedSince, creator } = tree;

  const getTitle = () => {
    if (!guardian) return t('guardian.none');
    if (guardian.id === user.id) return t('guardian.you');
    return guardian.displayName
      ? t('guardian.other', { name: guardian.displayName })
      : t('guardian.unnamed');
  };
  const getOrigin = () => {
    const date = formatDate(tree.capturedAt ?? tree.createdAt);
    if (creator?.id === user.id) return t('origin.you', { date });
    if (creator?.displayName) return t('origin.other', { name: creator.displayName, date });
    return tree.sourceName ? t('origin.inventory') : t('origin.anonymous', { date });
  };

  return (
    <View style={styles.row}>
      {guardian ? (
        <Avatar userId={guardian.id} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.vacancy}>
          <Icon name="shield-outline" color="primary" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="subtitle">{getTitle()}</Text>
        <Text variant="caption">
          {guardedSince
            ? `${t('guardian.since', { date: formatDate(guardedSince) })} ${getOrigin()}`
            : `${getOrigin()} ${t('guardian.invitation')}`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  texts: { flex: 1 },
  vacancy: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.round,
    backgroundColor: colors.inset,
  },
}));
