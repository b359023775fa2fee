"""Assembles the Tree Detail response."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from treeward.cards.rarity import calculate_rarity
from treeward.cards.service import find_card
from treeward.clock import get_current_day
from treeward.rewards.models import Activity
from treeward.rewards.service import find_award
from treeward.stories.service import count_visible_stories
from treeward.trees.models import Tree
from treeward.trees.schemas import TreeDetail
from treeward.users.models import User
from treeward.votes.service import count_votes, find_voted_tree_id


def build_tree_detail(
    session: Session, tree: Tree, viewer: User, scan_id: UUID | None = None
) -> TreeDetail:
    """`scan_id` names the scan whose award is shown, when that is not the tree itself."""
    loaded_tree = session.scalars(
        select(Tree)
        .where(Tree.id == tree.id)
        .options(joinedload(Tree.creator), joinedload(Tree.guardian))
        .execution_options(populate_existing=True)
    ).one()
    detail = TreeDetail.model_validate(loaded_tree)
    detail.award = find_award(session, viewer.id, Activity.SCAN, scan_id or tree.id)
    detail.story_count = count_visible_stories(session, tree.id, viewer)

    day = get_current_day()
    voted_tree_id = find_voted_tree_id(session, viewer, day)
    detail.vote_count = count_votes(session, tree.id, day)
    detail.has_voted_today = voted_tree_id is not None
    detail.is_my_vote = voted_tree_id == tree.id

    card = find_card(session, tree, viewer)
    detail.my_card_id = card.id if card and not card.is_deleted else None
    detail.rarity = card.rarity if card else calculate_rarity(session, tree)
    return detail
