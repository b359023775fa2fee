"""The only writer of the ledger, balances and rank points.

Both writers lock the user's row. To avoid deadlocks, lock an item's row before calling them.
"""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from treeward.clock import get_current_day, get_current_time, get_day_start
from treeward.events.publisher import publish_user_event
from treeward.events.schemas import BalanceChangedEvent
from treeward.friends.boost import get_boost_pct, refresh_slots
from treeward.media.models import Media
from treeward.progress.oasis import join_oasis_if_eligible
from treeward.rewards.models import Activity, LedgerEntry, Outcome, Reason, RewardedPhoto
from treeward.rewards.rules import REWARD_RULES, apply_boost
from treeward.rewards.schemas import Award
from treeward.users.models import User
from treeward.users.service import find_locked_user, lock_user


def grant_award(
    session: Session,
    user_id: UUID,
    activity: Activity,
    ref_id: UUID | str,
    *,
    unit_count: int = 1,
    photo: Media | None = None,
) -> Award:
    """Apply the daily limit, the photo rule and the boost. A repeat returns the first award."""
    user = lock_user(session, user_id)
    rule = REWARD_RULES[activity]
    if entry := find_entry(session, user_id, rule.reason, ref_id):
        return Award.model_validate(entry)

    rewarded_unit_count = limit_unit_count(session, user_id, activity, unit_count)
    outcome = Outcome.GRANTED if rewarded_unit_count == unit_count else Outcome.DAILY_LIMIT
    if rewarded_unit_count > 0 and photo is not None and not claim_photo(session, photo):
        rewarded_unit_count, outcome = 0, Outcome.PHOTO_REUSED

    base_amount = rewarded_unit_count * rule.unit_amount
    boost_pct = get_boost_pct(session, user_id) if rule.is_boosted else 0
    entry = LedgerEntry(
        reason=rule.reason,
        activity=activity,
        ref_id=str(ref_id),
        amount=apply_boost(base_amount, boost_pct),
        base_amount=base_amount,
        boost_pct=boost_pct,
        outcome=outcome,
    )
    append_entry(session, user, entry)
    return Award.model_validate(entry)


def reverse_award(
    session: Session, user_id: UUID | None, activity: Activity, ref_id: UUID | str
) -> None:
    """Append the exact negation of an award, once. `user_id` is None for a deleted author."""
    if user_id is None:
        return
    entry = find_entry(session, user_id, REWARD_RULES[activity].reason, ref_id)
    if entry is None or entry.amount == 0:
        return
    user = find_locked_user(session, user_id)
    if user is None or find_entry(session, user_id, Reason.REVERSAL, entry.id):
        return
    reversal = LedgerEntry(
        reason=Reason.REVERSAL,
        activity=activity,
        ref_id=str(entry.id),
        amount=-entry.amount,
        base_amount=-entry.base_amount,
        boost_pct=entry.boost_pct,
        outcome=Outcome.GRANTED,
    )
    append_entry(session, user, reversal)


def find_award(
    session: Session, user_id: UUID, activity: Activity, ref_id: UUID | str
) -> Award | None:
    entry = find_entry(session, user_id, REWARD_RULES[activity].reason, ref_id)
    return Award.model_validate(entry) if entry else None


def find_entry(
    session: Session, user_id: UUID, reason: Reason, ref_id: UUID | str
) -> LedgerEntry | None:
    return session.scalar(
        select(LedgerEntry).filter_by(user_id=user_id, reason=reason, ref_id=str(ref_id))
    )


def limit_unit_count(session: Session, user_id: UUID, activity: Activity, unit_count: int) -> int:
    """Reversals are ignored, so deleting an item does not restore the allowance."""
    rule = REWARD_RULES[activity]
    if rule.daily_unit_limit is None:
        return unit_count
    base_amount_today = session.execute(
        select(func.coalesce(func.sum(LedgerEntry.base_amount), 0)).where(
            LedgerEntry.user_id == user_id,
            LedgerEntry.activity == activity,
            LedgerEntry.reason != Reason.REVERSAL,
            LedgerEntry.created_at >= get_day_start(get_current_day()),
        )
    ).scalar_one()
    return min(unit_count, max(0, rule.daily_unit_limit - base_amount_today // rule.unit_amount))


def claim_photo(session: Session, photo: Media) -> bool:
    """Return False if the same bytes have already earned EIT."""
    inserted_hash = session.scalar(
        insert(RewardedPhoto)
        .values(content_hash=photo.content_hash)
        .on_conflict_do_nothing()
        .returning(RewardedPhoto.content_hash)
    )
    return inserted_hash is not None


def append_entry(session: Session, locked_user: User, entry: LedgerEntry) -> None:
    entry.user_id = locked_user.id
    session.add(entry)
    if entry.amount == 0:
        return
    locked_user.eit_balance += entry.amount
    locked_user.rank_points += entry.base_amount
    locked_user.rank_points_changed_at = get_current_time()
    join_oasis_if_eligible(locked_user)
    refresh_slots(session, friend_id=locked_user.id)
    event = BalanceChangedEvent(
        eit_balance=locked_user.eit_balance,
        amount=entry.amount,
        base_amount=entry.base_amount,
        boost_pct=entry.boost_pct,
        reason=entry.reason,
        ref_id=entry.ref_id,
    )
    publish_user_event(session, locked_user.id, event)
