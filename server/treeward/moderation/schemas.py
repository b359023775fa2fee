from datetime import datetime
from enum import StrEnum
from uuid import UUID

from treeward.items.models import ItemType
from treeward.map.models import ReportType
from treeward.moderation.models import DecisionAction, FlagReason
from treeward.schemas import ApiModel
from treeward.users.schemas import PublicUser


class QueueSection(StrEnum):
    FLAGGED = "flagged"
    DUPLICATES = "duplicates"
    OPEN_REPORTS = "openReports"
    VERIFIED_REPORTS = "verifiedReports"


class ItemReference(ApiModel):
    item_type: ItemType
    item_id: UUID


class FlagRequest(ItemReference):
    reason: FlagReason


class DecisionRequest(ItemReference):
    action: DecisionAction


class DecisionDetail(DecisionRequest):
    id: UUID
    moderator: PublicUser | None
    created_at: datetime


class ModeratedItem(ApiModel):
    """Any item type in one shape. The fields that a type lacks are null."""

    item_type: ItemType
    id: UUID
    is_hidden: bool
    created_at: datetime
    author: PublicUser | None = None
    lat: float | None = None
    lng: float | None = None
    photo_key: str | None = None
    species_taxon_id: str | None = None
    species_name: str | None = None
    report_type: ReportType | None = None
    # A post's text or a report's note.
    text: str | None = None
    tree_id: UUID | None = None
    audio_key: str | None = None
    duration_sec: int | None = None


class FlagCount(ApiModel):
    reason: FlagReason
    flag_count: int


class DuplicateMatch(ApiModel):
    original: ModeratedItem
    distance_metres: float


class QueueEntry(ApiModel):
    item: ModeratedItem
    # Counts only: not even moderators learn who flagged.
    flags: list[FlagCount]
    duplicate: DuplicateMatch | None
    actions: list[DecisionAction]


class QueueCounts(ApiModel):
    flagged: int
    duplicates: int
    open_reports: int
    verified_reports: int
