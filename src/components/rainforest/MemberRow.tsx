import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RainforestMember } from '@/api/progress';
import { Avatar } from '@/components/art';
import { ListRow, Text } from '@/components/base';
import { useFormat, useSession, useUserName } from '@/hooks';
import { createStyles } from '@/styles';

export function MemberRow({ member }: { member: RainforestMember }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { formatCalendarDate, formatNumber } = useFormat();
  const name = useUserName()(member.user);
  const isOwn = useSession().user.id === member.user.id;
  const details = [t('rainforest.since', { date: formatCalendarDate(member.oasisSince) })];
  if (member.treeCount > 0) details.push(t('rainforest.treeCount', { count: member.treeCount }));

  return (
    <ListRow
      leading={<Avatar userId={member.user.id} />}
      title={isOwn ? t('ownName', { name }) : name}
      subtitle={details.join('\n')}
      trailing={
        <View accessible style={styles.weeks}>
          <Text variant="subtitle" color="primary" maxFontSizeMultiplier={1.3}>
            {formatNumber(member.weeksLeft)}
          </Text>
          <Text variant="small" color="muted" align="center" maxFontSizeMultiplier={1.1}>
            {t('rainforest.weeksUnit', { count: member.weeksLeft })}
          </Text>
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  weeks: {
    minWidth: 80,
    marginRight: -spacing.xs,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
}));
