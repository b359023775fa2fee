import { useNavigation } from '@react-navigation/native';

import type { ItemType } from '@/api/moderation';

/** Returns a function that opens an item's screen. A story has none. */
export function useOpenItem(): (itemType: Exclude<ItemType, 'story'>, id: string) => void {
  const navigation = useNavigation();
  return (itemType, id) => {
    switch (itemType) {
      case 'tree':
        return navigation.navigate('TreeDetail', { treeId: id });
      case 'report':
        return navigation.navigate('ReportDetail', { reportId: id });
      case 'planting':
        return navigation.navigate('PlantingDetail', { plantingId: id });
      case 'post':
        return navigation.navigate('PostDetail', { postId: id });
    }
  };
}
