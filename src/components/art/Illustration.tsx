import AllSentAsset from '@assets/art/illustrations/all-sent.svg';
import CameraAsset from '@assets/art/illustrations/camera.svg';
import CardsAsset from '@assets/art/illustrations/cards.svg';
import DeletedAsset from '@assets/art/illustrations/deleted.svg';
import DumpingAsset from '@assets/art/illustrations/dumping.svg';
import EmptyMapAsset from '@assets/art/illustrations/empty-map.svg';
import ErrorAsset from '@assets/art/illustrations/error.svg';
import FriendsAsset from '@assets/art/illustrations/friends.svg';
import HazardAsset from '@assets/art/illustrations/hazard.svg';
import LeaderboardAsset from '@assets/art/illustrations/leaderboard.svg';
import LocationAsset from '@assets/art/illustrations/location.svg';
import MicrophoneAsset from '@assets/art/illustrations/microphone.svg';
import ModerationAsset from '@assets/art/illustrations/moderation.svg';
import OfflineAsset from '@assets/art/illustrations/offline.svg';
import PlantingAsset from '@assets/art/illustrations/planting.svg';
import PostsAsset from '@assets/art/illustrations/posts.svg';
import RagweedAsset from '@assets/art/illustrations/ragweed.svg';
import SearchAsset from '@assets/art/illustrations/search.svg';
import StoriesAsset from '@assets/art/illustrations/stories.svg';
import VotesAsset from '@assets/art/illustrations/votes.svg';

import { SquareArt, type SquareArtProps } from './SquareArt';

const ILLUSTRATION_ASSETS = {
  emptyMap: EmptyMapAsset,
  offline: OfflineAsset,
  error: ErrorAsset,
  allSent: AllSentAsset,
  cards: CardsAsset,
  posts: PostsAsset,
  friends: FriendsAsset,
  moderation: ModerationAsset,
  search: SearchAsset,
  camera: CameraAsset,
  location: LocationAsset,
  microphone: MicrophoneAsset,
  deleted: DeletedAsset,
  stories: StoriesAsset,
  votes: VotesAsset,
  leaderboard: LeaderboardAsset,
  dumping: DumpingAsset,
  hazard: HazardAsset,
  ragweed: RagweedAsset,
  planting: PlantingAsset,
};

export type IllustrationName = keyof typeof ILLUSTRATION_ASSETS;

export function Illustration({
  name,
  size = 168,
  ...props
}: SquareArtProps & { name: IllustrationName }) {
  return <SquareArt asset={ILLUSTRATION_ASSETS[name]} size={size} {...props} />;
}
