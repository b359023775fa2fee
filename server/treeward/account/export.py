"""Everything that the server stores about one user."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, bindparam, inspect, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from treeward.atlas.models import AtlasEntry
from treeward.auth.models import AuthSession
from treeward.cards.models import Card
from treeward.clock import get_current_time
from treeward.config import get_settings
from treeward.friends.models import FriendRemoval, Friendship
from treeward.games.models import Challenge, GameRun
from treeward.media.models import Media
from treeward.moderation.models import Block, Decision, Flag
from treeward.plantings.models import Planting
from treeward.posts.models import Post
from treeward.progress.models import MissionBadge
from treeward.reports.models import Report
from treeward.rewards.models import LedgerEntry
from treeward.school.models import EcoSchoolPass
from treeward.stories.models import Story
from treeward.trees.models import Sighting, Tree
from treeward.users.models import User
from treeward.votes.models import Vote

# Each section holds the rows whose column equals the user's ID.
EXPORT_SECTIONS: dict[str, InstrumentedAttribute[Any]] = {
    "sessions": AuthSession.user_id,
    "media": Media.owner_id,
    "trees": Tree.created_by,
    "guardedTrees": Tree.guardian_id,
    "sightings": Sighting.user_id,
    "reports": Report.created_by,
    "plantings": Planting.created_by,
    "stories": Story.created_by,
    "posts": Post.created_by,
    "cards": Card.owner_id,
    "votes": Vote.user_id,
    "flags": Flag.user_id,
    "blocks": Block.user_id,
    "moderationDecisions": Decision.moderator_id,
    "friends": Friendship.user_id,
    "removedFriends": FriendRemoval.user_id,
    "ledger": LedgerEntry.user_id,
    "missionBadges": MissionBadge.user_id,
    "gameRuns": GameRun.user_id,
    "challenges": Challenge.challenger_id,
    "ecoSchoolPasses": EcoSchoolPass.user_id,
    "atlasEntries": AtlasEntry.user_id,
}
# `location` repeats lat and lng, and `quiz_setup` holds the solutions of a run in progress.
OMITTED_COLUMN_NAMES = {"location", "quiz_setup"}


def select_user_rows(user_column: InstrumentedAttribute[Any]) -> Select[*tuple[Any, ...]]:
    mapped_columns = inspect(user_column.class_).columns
    columns = [
        column.label(to_camel(column.name))
        for column in mapped_columns
        if column.name not in OMITTED_COLUMN_NAMES
    ]
    return select(*columns).where(mapped_columns[user_column.key] == bindparam("user_id"))


SECTION_STATEMENTS = {name: select_user_rows(column) for name, column in EXPORT_SECTIONS.items()}
PROFILE_STATEMENT = select_user_rows(User.id)


def export_account(session: Session, user: User) -> dict[str, Any]:
    parameters = {"user_id": user.id}
    sections = {
        name: [row._asdict() for row in session.execute(statement, parameters)]
        for name, statement in SECTION_STATEMENTS.items()
    }
    for media in sections["media"]:
        media["url"] = f"{get_settings().public_url}/media/{media['key']}"
    profile = session.execute(PROFILE_STATEMENT, parameters).one()._asdict()
    return {"exportedAt": get_current_time(), "profile": profile, **sections}
