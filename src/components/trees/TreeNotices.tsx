import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tree } from '@/api/trees';
import { Button, Card, Notice, Text } from '@/components/base';
import { QueueStatusCard } from '@/components/queue/QueueStatusCard';
import { useFormat } from '@/hooks';
import { useUnsentItems } from '@/hooks/queue';
import { useRewardRates } from '@/hooks/rewards/useRewardRates';
import { useSetSpeciesMutation } from '@/hooks/trees/treeMutations';
import { useTreeName } from '@/hooks/trees/useTreeName';
import type { TreeView } from '@/hooks/trees/useTreeView';
import { createStyles } from '@/styles';

interface TreeNoticesProps {
  tree: TreeView;
  /** Given when the user may set the species. */
  onCorrectSpecies?: () => void;
}

/** Notices about the tree's upload, recognition, moderation and missing photo. */
export function TreeNotices({ tree, onCorrectSpecies }: TreeNoticesProps) {
  const { t } = useTranslation('trees');
  const { stored } = tree;
  const unsentScans = useUnsentItems().filter(
    (item) => item.kind === 'scan' && (item.payload.existingTreeId ?? item.id) === tree.id,
  );

  return (
    <>
      {unsentScans.map(({ id }) => (
        <QueueStatusCard key={id} itemId={id} />
      ))}
      {stored?.isHidden && <Notice tone="report" icon="eye-off-outline" message={t('hidden')} />}
      {stored?.isPossibleDuplicate && (
        <Notice
          tone="reward"
          icon="content-duplicate"
          title={t('duplicate.title')}
          message={t('duplicate.message')}
        />
      )}
      {stored?.speciesState === 'suggested' && onCorrectSpecies && (
        <SpeciesConfirmation tree={stored} onCorrectSpecies={onCorrectSpecies} />
      )}
      {stored?.speciesState === 'unknown' && onCorrectSpecies && (
        <Notice
          icon="help-circle-outline"
          message={t('species.unknownPrompt')}
          action={{ label: t('species.name'), icon: 'magnify', onPress: onCorrectSpecies }}
        />
      )}
      {stored?.photoKey === null && unsentScans.length === 0 && (
        <FirstPhotoButton treeId={tree.id} />
      )}
    </>
  );
}

function SpeciesConfirmation({
  tree,
  onCorrectSpecies,
}: {
  tree: Tree;
  onCorrectSpecies: () => void;
}) {
  const { t } = useTranslation('trees');
  const styles = useStyles();
  const { formatPercent } = useFormat();
  const name = useTreeName()(tree);
  const confirmation = useSetSpeciesMutation(tree.id);
  return (
    <Card padding="ms" style={styles.card}>
      <View>
        <Text role="heading" variant="subtitle">
          {t('species.confirmTitle')}
        </Text>
        <Text variant="caption">
          {t('species.confirmMessage', { name, confidence: formatPercent(tree.confidence ?? 0) })}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('species.confirm')}
          icon="check"
          size="small"
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(tree.speciesTaxonId)}
          style={styles.button}
        />
        <Button
          label={t('species.chooseOther')}
          variant="secondary"
          size="small"
          onPress={onCorrectSpecies}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

function FirstPhotoButton({ treeId }: { treeId: string }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  return (
    <Button
      label={t('missions.needsPhoto')}
      icon="camera-plus-outline"
      variant="secondary"
      eitAmount={useRewardRates()?.scan}
      onPress={() => navigation.navigate('Scan', { existingTreeId: treeId })}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
