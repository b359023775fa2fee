import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/base';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { StoryRecorderSheet } from '@/components/stories/StoryRecorderSheet';
import { useConfirm, useIsOnline, useSession } from '@/hooks';
import { useCraftCardMutation } from '@/hooks/cards/useCards';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import { useProtectTreeMutation, useReleaseTreeMutation } from '@/hooks/trees/treeMutations';
import { useTreeName } from '@/hooks/trees/useTreeName';
import type { TreeView } from '@/hooks/trees/useTreeView';
import { useVoteMutation } from '@/hooks/votes/useVotes';
import { createStyles } from '@/styles';

import { ActionTile } from './ActionTile';

type Restriction = 'unsent' | 'offline' | 'notLoaded' | 'pending' | 'flagged';

/** Returns why the tree cannot be protected, voted for or crafted now, or null. */
function getRestriction({ isUnsent, stored }: TreeView, isOnline: boolean): Restriction | null {
  if (isUnsent) return 'unsent';
  if (!isOnline) return 'offline';
  if (!stored) return 'notLoaded';
  return stored.status === 'pending' || stored.status === 'flagged' ? stored.status : null;
}

interface TreeActionsProps {
  tree: TreeView;
  onStorySaved: () => void;
}

export function TreeActions({ tree, onStorySaved }: TreeActionsProps) {
  const { t } = useTranslation(['trees', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { user } = useSession();
  const name = useTreeName()(tree);
  const species = useSpeciesCatalogue().getSpecies(tree.speciesTaxonId);
  const protection = useProtectTreeMutation(tree.id);
  const release = useReleaseTreeMutation(tree.id);
  const crafting = useCraftCardMutation();
  const vote = useVoteMutation();
  const [openSheet, setOpenSheet] = useState<'story' | 'share' | null>(null);

  const { stored } = tree;
  const restriction = getRestriction(tree, isOnline);
  const isRestricted = restriction !== null;
  const cardId = stored?.myCardId;
  const lacksSpecies = stored?.rarity === null && !cardId;
  const note = restriction ?? (lacksSpecies ? 'noSpecies' : null);

  const confirmRelease = async () => {
    const isConfirmed = await confirm({
      title: t('guardian.releaseTitle'),
      message: t('guardian.releaseMessage'),
      confirmLabel: t('actions.release'),
    });
    if (isConfirmed) release.mutate();
  };

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        {stored?.guardianId === user.id ? (
          <ActionTile
            variant="wide"
            label={t('actions.release')}
            icon="shield-off-outline"
            isDisabled={!isOnline}
            isLoading={release.isPending}
            onPress={() => void confirmRelease()}
          />
        ) : (
          <ActionTile
            variant="primary"
            label={t('actions.protect')}
            icon="shield-check"
            isDisabled={isRestricted}
            isLoading={protection.isPending}
            onPress={protection.mutate}
          />
        )}
        {cardId ? (
          <ActionTile
            label={t('actions.viewCard')}
            icon="cards"
            onPress={() => navigation.navigate('CardDetail', { cardId })}
          />
        ) : (
          <ActionTile
            label={t('actions.craftCard')}
            icon="cards-outline"
            isDisabled={isRestricted || lacksSpecies}
            isLoading={crafting.isPending}
            onPress={() => crafting.mutate(tree.id)}
          />
        )}
        <ActionTile
          label={t('actions.recordStory')}
          icon="microphone-outline"
          onPress={() => setOpenSheet('story')}
        />
        <ActionTile
          label={t('actions.vote')}
          icon={stored?.isMyVote ? 'heart' : 'heart-outline'}
          isDisabled={isRestricted}
          isLoading={vote.isPending}
          onPress={() => vote.mutate(tree.id)}
        />
        <ActionTile
          label={t('common:share')}
          icon="share-variant-outline"
          isDisabled={!stored || stored.isHidden}
          onPress={() => setOpenSheet('share')}
        />
      </View>
      {note && <Text variant="caption">{t(`restrictions.${note}`)}</Text>}
      <StoryRecorderSheet
        isVisible={openSheet === 'story'}
        treeId={tree.id}
        speciesTaxonId={tree.speciesTaxonId}
        onSaved={onStorySaved}
        onClose={() => setOpenSheet(null)}
      />
      <ShareSheet
        isVisible={openSheet === 'share'}
        item={{
          type: 'tree',
          id: tree.id,
          title: name,
          description: stored?.guardian?.displayName
            ? t('share.guarded', { name: stored.guardian.displayName })
            : t('share.unguarded'),
          photoKey: tree.photoKey ?? null,
          crownForm: species?.crownForm,
        }}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
