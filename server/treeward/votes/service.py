from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from treeward.clock import get_current_day, get_day_start
from treeward.errors import ConflictError
from treeward.events.publisher import publish_global_event
from treeward.events.schemas import VotesChangedEvent
from treeward.trees.models import Tree, TreeStatus
from treeward.trees.service import IS_TREE_PUBLIC, require_active_tree
from treeward.users.models import User
from treeward.votes.models import Vote
from treeward.votes.schemas import Candidate, TreeOfTheDay, VoteDetail

MAX_CANDIDATE_COUNT = 20
ONE_DAY = timedelta(days=1)


def count_votes(session: Session, tree_id: UUID, day: date) -> int:
    return session.execute(
        select(func.count()).where(Vote.day == day, Vote.tree_id == tree_id)
    ).scalar_one()


def find_voted_tree_id(session: Session, user: User, day: date) -> UUID | None:
    return session.scalar(select(Vote.tree_id).filter_by(user_id=user.id, day=day))


def cast_vote(session: Session, locked_tree: Tree, user: User) -> VoteDetail:
    """The lock makes each published count include every earlier vote."""
    require_active_tree(locked_tree)
    day = get_current_day()
    inserted_day = session.scalar(
        insert(Vote)
        .values(user_id=user.id, day=day, tree_id=locked_tree.id)
        .on_conflict_do_nothing()
        .returning(Vote.day)
    )
    if inserted_day is None:
        raise ConflictError("ALREADY_VOTED", "Already voted today")
    vote_count = count_votes(session, locked_tree.id, day)
    publish_global_event(session, VotesChangedEvent(tree_id=locked_tree.id, vote_count=vote_count))
    return VoteDetail(user_id=user.id, tree_id=locked_tree.id, day=day, vote_count=vote_count)


def build_candidate(tree: Tree, vote_count: int) -> Candidate:
    return Candidate(
        tree_id=tree.id,
        species_taxon_id=tree.species_taxon_id,
        species_name=tree.species_name,
        photo_key=tree.photo_key,
        guardian=tree.guardian,
        creator=tree.creator,
        vote_count=vote_count,
    )


def list_voted_candidates(session: Session, day: date, limit: int) -> list[Candidate]:
    """A tie goes to the tree that reached the count first: its last vote is the earlier one."""
    totals = (
        select(
            Vote.tree_id,
            func.count().label("vote_count"),
            func.max(Vote.created_at).label("last_voted_at"),
        )
        .where(Vote.day == day)
        .group_by(Vote.tree_id)
        .order_by(func.count().desc(), func.max(Vote.created_at), Vote.tree_id)
        .subquery()
    )
    # The subquery has the same order, so PostgreSQL stops joining once it has `limit` trees.
    rows = session.execute(
        select(Tree, totals.c.vote_count)
        .join(totals, totals.c.tree_id == Tree.id)
        .where(IS_TREE_PUBLIC)
        .options(joinedload(Tree.creator), joinedload(Tree.guardian))
        .order_by(totals.c.vote_count.desc(), totals.c.last_voted_at, Tree.id)
        .limit(limit)
    )
    return [build_candidate(tree, vote_count) for tree, vote_count in rows]


def list_candidates(session: Session, day: date) -> list[Candidate]:
    """The voted trees, then the newest with photos."""
    candidates = list_voted_candidates(session, day, MAX_CANDIDATE_COUNT)
    newest_trees = session.scalars(
        select(Tree)
        .where(
            Tree.photo_key.is_not(None),
            Tree.status == TreeStatus.ACTIVE,
            Tree.id.not_in([candidate.tree_id for candidate in candidates]),
        )
        .options(joinedload(Tree.creator), joinedload(Tree.guardian))
        .order_by(Tree.created_at.desc(), Tree.id.desc())
        .limit(MAX_CANDIDATE_COUNT - len(candidates))
    )
    return candidates + [build_candidate(tree, vote_count=0) for tree in newest_trees]


def build_tree_of_the_day(session: Session, viewer: User) -> TreeOfTheDay:
    day = get_current_day()
    winners = list_voted_candidates(session, day - ONE_DAY, limit=1)
    return TreeOfTheDay(
        day=day,
        resets_at=get_day_start(day + ONE_DAY),
        winner=winners[0] if winners else None,
        candidates=list_candidates(session, day),
        voted_tree_id=find_voted_tree_id(session, viewer, day),
    )
