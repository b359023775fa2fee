from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.orm import Session

from treeward.cards.models import Card
from treeward.friends.boost import get_boost_pct
from treeward.friends.models import Friendship
from treeward.plantings.models import Planting
from treeward.progress.missions import describe_missions
from treeward.progress.oasis import OASIS_RANK_POINTS, TREE_INTERVAL_WEEKS
from treeward.progress.rainforest import find_membership
from treeward.progress.ranks import RANK_THRESHOLDS, get_rank
from treeward.progress.scans import IS_NOT_REMOVED, list_found_species
from treeward.progress.schemas import Oasis, Progress, RankLevel
from treeward.trees.models import Tree, TreeStatus
from treeward.trees.schemas import CO2_KG_PER_TREE_YEAR
from treeward.users.models import User

RANK_LEVELS = {
    rank: RankLevel(id=rank, number=number, min_points=min_points)
    for number, (rank, min_points) in enumerate(RANK_THRESHOLDS.items(), start=1)
}


def select_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


def describe_progress(session: Session, user: User) -> Progress:
    is_guarded = Tree.guardian_id == user.id
    own_tree_count, guarded_tree_count, planting_count, card_count, friend_count = session.execute(
        select(
            select_count(is_guarded | (Tree.created_by == user.id), IS_NOT_REMOVED),
            select_count(is_guarded, Tree.status == TreeStatus.ACTIVE),
            select_count(Planting.created_by == user.id),
            select_count(Card.owner_id == user.id, ~Card.is_deleted),
            select_count(Friendship.user_id == user.id),
        )
    ).one()
    levels = list(RANK_LEVELS.values())
    return Progress(
        rank=RANK_LEVELS[get_rank(user.rank_points)],
        next_rank=next((level for level in levels if level.min_points > user.rank_points), None),
        ranks=levels,
        rank_points=user.rank_points,
        eit_balance=user.eit_balance,
        boost_pct=get_boost_pct(session, user.id),
        co2_kg_per_year=(guarded_tree_count + planting_count) * CO2_KG_PER_TREE_YEAR,
        co2_kg_per_tree=CO2_KG_PER_TREE_YEAR,
        tree_count=own_tree_count + planting_count,
        guarded_tree_count=guarded_tree_count,
        planting_count=planting_count,
        species_count=len(list_found_species(session, user.id)),
        card_count=card_count,
        friend_count=friend_count,
        missions=describe_missions(session, user.id),
        oasis=Oasis(
            required_points=OASIS_RANK_POINTS,
            interval_weeks=TREE_INTERVAL_WEEKS,
            membership=find_membership(user),
        ),
    )
