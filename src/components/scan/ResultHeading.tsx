import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TreeSummary } from '@/api/trees';
import { Text } from '@/components/base';
import { useLanguage } from '@/hooks';
import { MAX_PHOTO_COUNT, type ScanDraft } from '@/hooks/scan/useScanDraft';
import { useTreeName } from '@/hooks/trees/useTreeName';
import { useIsNarrow } from '@/styles';

interface ResultHeadingProps {
  draft: ScanDraft;
  targetTree: TreeSummary | undefined;
}

export function ResultHeading({
  draft: { choice, recognition, photoUris },
  targetTree,
}: ResultHeadingProps) {
  const { t } = useTranslation('scan');
  const language = useLanguage();
  const isNarrow = useIsNarrow();
  const getTreeName = useTreeName();

  const getTexts = (): [title: string, message: string] => {
    const { status, result } = recognition;
    if (targetTree) return [getTreeName(targetTree), t('result.firstPhoto')];
    if (!result && choice.type !== 'pending') return [t('result.title'), t('result.chosen')];
    if (!result) {
      const title = t(status === 'loading' ? 'result.loadingTitle' : 'result.pendingTitle');
      return [title, t(`result.${status === 'done' ? 'compare' : status}`)];
    }
    if (result.suggestions.length === 0) return [t('result.noPlantTitle'), t('result.noPlant')];
    const isAnotherPhotoAdvised = result.isLowConfidence && photoUris.length < MAX_PHOTO_COUNT;
    const message = t(isAnotherPhotoAdvised ? 'result.lowConfidence' : 'result.compare');
    if (result.genus)
      return [t('result.genusTitle', { genus: result.genus.names[language] }), message];
    return [t(result.isLowConfidence ? 'result.lowConfidenceTitle' : 'result.title'), message];
  };

  const [title, message] = getTexts();
  return (
    <View aria-live="polite">
      <Text role="heading" variant={isNarrow ? 'section' : 'title'}>
        {title}
      </Text>
      <Text variant="caption">{message}</Text>
    </View>
  );
}
