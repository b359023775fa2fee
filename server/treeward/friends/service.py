from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from treeward.database import acquire_advisory_lock
from treeward.errors import ConflictError, ForbiddenError, NotFoundError
from treeward.friends import boost
from treeward.friends.models import FriendRemoval, Friendship
from treeward.friends.schemas import Boost, Friend
from treeward.moderation.models import Block
from treeward.progress.ranks import get_rank
from treeward.rewards.rules import MAX_BOOST_PCT
from treeward.users.models import User
from treeward.users.schemas import PublicUser


def lock_pair(session: Session, user_id: UUID, other_user_id: UUID) -> None:
    acquire_advisory_lock(session, f"friends:{sorted([user_id, other_user_id])}")


def has_removed_or_blocked(session: Session, user_id: UUID, other_user_id: UUID) -> bool:
    key = (user_id, other_user_id)
    return session.get(FriendRemoval, key) is not None or session.get(Block, key) is not None


def add_friend(session: Session, user: User, invite_code: str) -> Friendship:
    """Make a mutual friendship. Entering a friend's code again succeeds and changes nothing."""
    # FOR KEY SHARE keeps the account from being deleted before the friendship is stored.
    friend = session.scalar(
        select(User).filter_by(invite_code=invite_code).with_for_update(read=True, key_share=True)
    )
    if friend is None:
        raise NotFoundError("INVITE_CODE_UNKNOWN", "No user has this invite code.")
    if friend.id == user.id:
        raise ConflictError("INVITE_CODE_OWN", "This is the caller's own invite code.")
    lock_pair(session, user.id, friend.id)
    if has_removed_or_blocked(session, friend.id, user.id):
        raise ForbiddenError("INVITE_CODE_REFUSED", "The caller cannot use this invite code.")

    # The user row is written before the friendship rows, in the lock order of `grant_award`.
    user.invited_by = user.invited_by or friend.id
    session.execute(delete(FriendRemoval).filter_by(user_id=user.id, removed_user_id=friend.id))
    session.execute(
        insert(Friendship).on_conflict_do_nothing(),
        [
            {"user_id": user.id, "friend_id": friend.id},
            {"user_id": friend.id, "friend_id": user.id},
        ],
    )
    boost.refresh_slots(session, friend_id=user.id)
    boost.refresh_slots(session, friend_id=friend.id)
    return session.get_one(
        Friendship,
        (user.id, friend.id),
        options=[joinedload(Friendship.friend)],
        populate_existing=True,
    )


def remove_friend(session: Session, user_id: UUID, friend_id: UUID) -> None:
    lock_pair(session, user_id, friend_id)
    directions = [(user_id, friend_id), (friend_id, user_id)]
    removed_user_ids = session.scalars(
        delete(Friendship)
        .where(tuple_(Friendship.user_id, Friendship.friend_id).in_(directions))
        .returning(Friendship.user_id)
    ).all()
    if removed_user_ids:
        session.add(FriendRemoval(user_id=user_id, removed_user_id=friend_id))


def build_friend(friendship: Friendship) -> Friend:
    return Friend(
        user=PublicUser.model_validate(friendship.friend),
        rank=get_rank(friendship.friend.rank_points),
        slot_boost_pct=friendship.slot_boost_pct,
        created_at=friendship.created_at,
    )


def describe_boost(session: Session, user_id: UUID) -> Boost:
    friend_count = session.execute(select(func.count()).where(Friendship.user_id == user_id))
    return Boost(
        boost_pct=boost.get_boost_pct(session, user_id),
        max_boost_pct=MAX_BOOST_PCT,
        max_slot_boost_pct=boost.MAX_SLOT_BOOST_PCT,
        boost_pct_per_active_day=boost.BOOST_PCT_PER_ACTIVE_DAY,
        activity_window_days=boost.ACTIVITY_WINDOW_DAYS,
        friend_count=friend_count.scalar_one(),
    )
