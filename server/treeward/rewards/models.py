from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from treeward.clock import get_current_time
from treeward.database import Base


class Reason(StrEnum):
    SCAN = "scan"
    REPORT = "report"
    PLANT = "plant"
    GAME = "game"
    DAILY_TOP_FIVE = "dailyTop5"
    REVERSAL = "reversal"


class Activity(StrEnum):
    """What the user did. Unlike `Reason`, it tells the games apart and survives a reversal."""

    SCAN = "scan"
    REPORT = "report"
    PLANT = "plant"
    WASTE = "waste"
    LEAF = "leaf"
    SIZE = "size"
    DAILY_TOP_FIVE = "dailyTop5"


class Outcome(StrEnum):
    GRANTED = "granted"
    DAILY_LIMIT = "dailyLimit"
    PHOTO_REUSED = "photoReused"


class LedgerEntry(Base):
    """Append-only: a trigger refuses updates. A refused award is an entry with amount 0."""

    __tablename__ = "eit_ledger"
    __table_args__ = (
        UniqueConstraint("user_id", "reason", "ref_id"),
        CheckConstraint("(reason = 'reversal') = (amount < 0)", name="sign_matches_reason"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    reason: Mapped[Reason]
    activity: Mapped[Activity]
    # The rewarded item's ID or, for a reversal, the ID of the reversed entry.
    ref_id: Mapped[str]
    amount: Mapped[int]
    base_amount: Mapped[int]
    boost_pct: Mapped[int]
    outcome: Mapped[Outcome]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class RewardedPhoto(Base):
    """Outlives the item and the account, so that neither deletion lets a photo earn again."""

    __tablename__ = "rewarded_photos"

    content_hash: Mapped[str] = mapped_column(primary_key=True)
