from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from treeward.geography import ItemPosition, Position
from treeward.map.models import Mission, ReportType
from treeward.media.schemas import MediaKey
from treeward.reports.models import MAX_NOTE_LENGTH, ReportStatus
from treeward.rewards.schemas import Award
from treeward.schemas import ApiModel, DeviceTime, StorableText
from treeward.users.schemas import PublicUser


class ReportUpload(ItemPosition):
    type: ReportType
    photo_key: MediaKey
    note: Annotated[StorableText, Field(max_length=MAX_NOTE_LENGTH)] = ""
    captured_at: DeviceTime


class NearbyReportQuery(Position):
    type: ReportType


class ReportSummary(ApiModel):
    """What everyone may see. No field may identify the author."""

    id: UUID
    type: ReportType
    lat: float
    lng: float
    photo_key: str | None
    note: str
    status: ReportStatus
    captured_at: datetime
    created_at: datetime
    resolved_at: datetime | None


class NearbyReport(ApiModel):
    report: ReportSummary
    distance_metres: float


class ReportDetail(ReportSummary):
    # Null for a rejected report.
    mission: Mission | None
    is_own: bool
    is_hidden: bool
    # Both are null unless the caller is the author or a moderator.
    created_by: UUID | None
    author: PublicUser | None
    # What the caller earned for this report.
    award: Award | None
