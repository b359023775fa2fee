import { useTranslation } from 'react-i18next';

import type { ModeratedItem } from '@/api/moderation';
import { useFormat, useUserName } from '@/hooks';
import { useTreeName } from '@/hooks/trees/useTreeName';
import { useOpenItem } from '@/hooks/useOpenItem';

/** The title and byline of any item type, and a function that opens its screen. */
export function useModeratedItem(item: ModeratedItem) {
  const { t } = useTranslation('reports');
  const { formatRelativeTime } = useFormat();
  const getTreeName = useTreeName();
  const getUserName = useUserName();
  const openItemScreen = useOpenItem();
  const { id, itemType, author, reportType, treeId } = item;
  const age = formatRelativeTime(item.createdAt);

  function openItem() {
    if (itemType !== 'story') openItemScreen(itemType, id);
    else if (treeId) openItemScreen('tree', treeId);
  }

  if (itemType === 'post' || itemType === 'story') {
    return { title: getUserName(author), byline: age, openItem };
  }
  return {
    title: reportType ? t(`types.${reportType}.title`) : getTreeName(item),
    byline: author ? `${getUserName(author)} · ${age}` : age,
    openItem,
  };
}
