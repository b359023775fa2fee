import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ModeratedItem } from '@/api/moderation';
import { useFormat, useUserName } from '@/hooks';
import { useTreeName } from '@/hooks/trees/useTreeName';

/** The title and byline of any item type, and the way to its screen. */
export function useModeratedItem(item: ModeratedItem) {
  const { t } = useTranslation(['moderation', 'posts', 'reports']);
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormat();
  const getTreeName = useTreeName();
  const authorName = useUserName()(item.author);

  function getTitle(): string {
    if (item.reportType) return t(`reports:types.${item.reportType}.title`);
    if (item.itemType === 'post') return t('posts:byAuthor', { name: authorName });
    return item.itemType === 'story' ? t('queue.storyTitle') : getTreeName(item);
  }

  function openItem() {
    const { id, itemType, treeId } = item;
    if (itemType === 'report') navigation.navigate('ReportDetail', { reportId: id });
    else if (itemType === 'planting') navigation.navigate('PlantingDetail', { plantingId: id });
    else if (itemType === 'post') navigation.navigate('PostDetail', { postId: id });
    // A story opens its tree.
    else navigation.navigate('TreeDetail', { treeId: treeId ?? id });
  }

  const bylineParts = [item.author && authorName, formatRelativeTime(item.createdAt)];
  return { title: getTitle(), byline: bylineParts.filter(Boolean).join(' · '), openItem };
}
