from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from treeward.geography import LocatedMixin
from treeward.items.models import ItemType, PhotoItem
from treeward.map.models import ReportType

MAX_NOTE_LENGTH = 500


class ReportStatus(StrEnum):
    OPEN = "open"
    VERIFIED = "verified"
    RESOLVED = "resolved"
    REJECTED = "rejected"


class Report(LocatedMixin, PhotoItem):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint(f"char_length(note) <= {MAX_NOTE_LENGTH}", name="note_length"),
        CheckConstraint("(status = 'resolved') = (resolved_at IS NOT NULL)", name="resolved_at"),
        Index(None, "created_by"),
        Index(None, "status", "created_at", "id"),
    )

    item_type = ItemType.REPORT

    type: Mapped[ReportType]
    note: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    captured_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

    @property
    def is_public(self) -> bool:
        return not self.is_hidden and self.status is not ReportStatus.REJECTED
