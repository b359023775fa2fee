import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTree } from '@/api/trees';
import { SegmentedControl } from '@/components/base';
import { ItemDetailLoader } from '@/components/details/ItemDetailLoader';
import { FlagSheet } from '@/components/moderation/FlagSheet';
import { StoryList } from '@/components/stories/StoryList';
import { CorrectSpeciesModal } from '@/components/trees/CorrectSpeciesModal';
import { GuardianRow } from '@/components/trees/GuardianRow';
import { TreeActions } from '@/components/trees/TreeActions';
import { TreeDetailLayout } from '@/components/trees/TreeDetailLayout';
import { TreeHeading } from '@/components/trees/TreeHeading';
import { TreeNotices } from '@/components/trees/TreeNotices';
import { TreeFacts } from '@/components/trees/TreeFacts';
import { TreeQrCard } from '@/components/trees/TreeQrCard';
import { type MenuAction, useActionMenu, useApiClient, useSession } from '@/hooks';
import { useUnsentStories } from '@/hooks/stories/useStories';
import { useTreeName } from '@/hooks/trees/useTreeName';
import { type TreeView, useTreeView } from '@/hooks/trees/useTreeView';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import type { RootScreenProps } from '@/navigation/types';

type Segment = 'overview' | 'stories' | 'qr';

export function TreeDetailScreen({ navigation, route }: RootScreenProps<'TreeDetail'>) {
  const { treeId } = route.params;
  const { t } = useTranslation(['trees', 'species']);
  const client = useApiClient();
  const query = useTreeView(treeId);
  // Held here because the live event of the deletion can unmount `TreeDetail` before the response.
  const deleteAction = useConfirmedDeletion({
    texts: t('delete', { returnObjects: true }),
    deleteItem: () => deleteTree(client, query.data?.id ?? treeId),
    onDeleted: navigation.goBack,
  });
  return (
    <ItemDetailLoader screenTitle={t('species:tree')} query={query}>
      {(tree) => (
        <TreeDetail key={tree.id} tree={tree} deleteAction={deleteAction} navigation={navigation} />
      )}
    </ItemDetailLoader>
  );
}

interface TreeDetailProps extends Pick<RootScreenProps<'TreeDetail'>, 'navigation'> {
  tree: TreeView;
  deleteAction: MenuAction;
}

function TreeDetail({ tree, deleteAction, navigation }: TreeDetailProps) {
  const { t } = useTranslation('trees');
  const { user } = useSession();
  const showActionMenu = useActionMenu();
  const name = useTreeName()(tree);
  const [segment, setSegment] = useState<Segment>('overview');
  const [openModal, setOpenModal] = useState<'species' | 'flag' | null>(null);
  const closeModal = () => setOpenModal(null);

  const { stored, lat, lng } = tree;
  const storyCount = (stored?.storyCount ?? 0) + useUnsentStories(tree.id).length;
  const isCreator = stored?.createdBy === user.id;
  const canSetSpecies = stored !== undefined && (isCreator || user.role === 'moderator');
  const openSpeciesModal = () => setOpenModal('species');

  const showMenu = () => {
    const actions: MenuAction[] = [
      {
        label: t('menu.showOnMap'),
        icon: 'map-outline',
        onPress: () => navigation.popTo('Tabs', { screen: 'Map', params: { lat, lng } }),
      },
    ];
    if (canSetSpecies)
      actions.push({
        label: t('species.correct'),
        icon: 'pencil-outline',
        onPress: openSpeciesModal,
      });
    if (isCreator) actions.push(deleteAction);
    else if (stored)
      actions.push({
        label: t('menu.flag'),
        icon: 'flag-outline',
        onPress: () => setOpenModal('flag'),
      });
    showActionMenu({ actions });
  };

  return (
    <TreeDetailLayout tree={tree} name={name} onMenuPress={showMenu}>
      <TreeHeading tree={tree} name={name} />
      <TreeNotices tree={tree} onCorrectSpecies={canSetSpecies ? openSpeciesModal : undefined} />
      {stored && <GuardianRow tree={stored} />}
      <TreeActions tree={tree} onStorySaved={() => setSegment('stories')} />
      <SegmentedControl
        options={[
          { value: 'overview', label: t('segments.overview') },
          { value: 'stories', label: t('segments.stories', { count: storyCount }) },
          { value: 'qr', label: t('segments.qr') },
        ]}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'overview' && <TreeFacts tree={tree} />}
      {segment === 'stories' && <StoryList treeId={tree.id} />}
      {segment === 'qr' && <TreeQrCard tree={tree} />}
      {stored && (
        <CorrectSpeciesModal
          isVisible={openModal === 'species'}
          tree={stored}
          onClose={closeModal}
        />
      )}
      <FlagSheet
        isVisible={openModal === 'flag'}
        itemType="tree"
        itemId={tree.id}
        onClose={closeModal}
      />
    </TreeDetailLayout>
  );
}
