import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '@/components/base';
import type { CommunitySegment, TabScreenProps } from '@/navigation/types';
import { PostsSegment } from '@/screens/posts/PostsSegment';
import { TreeOfTheDaySegment } from '@/screens/votes/TreeOfTheDaySegment';

import { LeaderboardsSegment } from './LeaderboardsSegment';
import { RainforestSegment } from './RainforestSegment';

interface Segment {
  name: CommunitySegment;
  Content: ComponentType;
}

const SEGMENTS: readonly [Segment, ...Segment[]] = [
  { name: 'treeOfTheDay', Content: TreeOfTheDaySegment },
  { name: 'posts', Content: PostsSegment },
  { name: 'leaderboards', Content: LeaderboardsSegment },
  { name: 'rainforest', Content: RainforestSegment },
];

export function CommunityScreen({ navigation, route }: TabScreenProps<'Community'>) {
  const { t } = useTranslation(['community', 'common']);
  const selectedSegment =
    SEGMENTS.find(({ name }) => name === route.params?.segment) ?? SEGMENTS[0];

  return (
    <Screen isTab title={t('common:tabs.Community')} isScrollable={false} hasPadding={false}>
      <SegmentedControl
        variant="underline"
        options={SEGMENTS.map(({ name }) => ({ value: name, label: t(`segments.${name}`) }))}
        value={selectedSegment.name}
        onChange={(segment) => navigation.setParams({ segment })}
      />
      <selectedSegment.Content />
    </Screen>
  );
}
