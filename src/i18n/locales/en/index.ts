import cards from './cards.json';
import common from './common.json';
import community from './community.json';
import friends from './friends.json';
import games from './games.json';
import map from './map.json';
import moderation from './moderation.json';
import onboarding from './onboarding.json';
import plantings from './plantings.json';
import posts from './posts.json';
import progress from './progress.json';
import queue from './queue.json';
import quiz from './quiz.json';
import reports from './reports.json';
import scan from './scan.json';
import school from './school.json';
import settings from './settings.json';
import sharing from './sharing.json';
import species from './species.json';
import stories from './stories.json';
import trees from './trees.json';
import votes from './votes.json';

export const en = {
  cards,
  common,
  community,
  friends,
  games,
  map,
  moderation,
  onboarding,
  plantings,
  posts,
  progress,
  queue,
  quiz,
  reports,
  scan,
  school,
  settings,
  sharing,
  species,
  stories,
  trees,
  votes,
};
