from sqlalchemy.orm import Session

from dev.seed.community import seed_community
from dev.seed.games import seed_games
from dev.seed.people import seed_people
from dev.seed.town import Town
from dev.seed.trees import seed_trees
from treeward.friends.boost import refresh_slots
from treeward.map.clusters import apply_count_changes
from treeward.progress.oasis import grant_due_trees


def seed_town(session: Session) -> None:
    town = Town()
    seed_people(session, town)
    seed_trees(session, town)
    seed_community(session, town)
    seed_games(session, town)
    apply_count_changes(session)
    refresh_slots(session)
    grant_due_trees(session)
