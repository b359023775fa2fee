from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.items.service import delete_item, find_earlier_upload, is_author_or_moderator
from treeward.map.models import MapPin, Mission, PinType
from treeward.map.pins import put_pin, remove_pin
from treeward.map.schemas import Pin
from treeward.media.models import MediaKind
from treeward.media.service import attach_media, set_media_visibility
from treeward.reports.models import Report, ReportStatus
from treeward.reports.schemas import (
    NearbyReport,
    NearbyReportQuery,
    ReportDetail,
    ReportSummary,
    ReportUpload,
)
from treeward.rewards.models import Activity
from treeward.rewards.service import find_award, grant_award, reverse_award
from treeward.users.models import User

RESOLVED_PIN_LIFETIME = timedelta(days=30)
NEARBY_RADIUS_METRES = 100
MAX_NEARBY_REPORT_COUNT = 5

MISSIONS_BY_STATUS = {
    ReportStatus.OPEN: Mission.AWAITING_CHECK,
    ReportStatus.VERIFIED: Mission.VERIFIED,
    ReportStatus.RESOLVED: Mission.RESOLVED,
}


def store_report(session: Session, user: User, report_id: UUID, upload: ReportUpload) -> Report:
    """Idempotent: a repeat of `report_id` returns the stored report and changes nothing."""
    if stored_report := find_earlier_upload(session, Report, report_id, user):
        return stored_report
    photo = attach_media(session, user, upload.photo_key, MediaKind.PHOTO)
    report = Report(id=report_id, author=user, **upload.model_dump(by_alias=False))
    session.add(report)
    session.flush()
    publish_report(session, report)
    grant_award(session, user.id, Activity.REPORT, report.id, photo=photo)
    return report


def publish_report(session: Session, report: Report) -> None:
    """Update the pin. Call it after every change to the status or the visibility."""
    is_expired = (
        report.resolved_at is not None
        and report.resolved_at < get_current_time() - RESOLVED_PIN_LIFETIME
    )
    if is_expired or not report.is_public:
        remove_pin(session, PinType.REPORT, report.id)
        return
    pin = Pin(
        id=report.id,
        type=PinType.REPORT,
        lat=report.lat,
        lng=report.lng,
        report_type=report.type,
        mission=MISSIONS_BY_STATUS[report.status],
    )
    put_pin(session, pin)


def set_report_status(session: Session, report: Report, status: ReportStatus) -> None:
    report.status = status
    report.resolved_at = get_current_time() if status is ReportStatus.RESOLVED else None
    publish_report(session, report)
    if status is ReportStatus.REJECTED:
        # The flags need no review any more, so the report is no longer "hidden until review".
        report.is_hidden = False
        set_media_visibility(session, report.photo_key, is_public=False)
        reverse_award(session, report.created_by, Activity.REPORT, report.id)


def remove_report(session: Session, report: Report) -> None:
    remove_pin(session, PinType.REPORT, report.id)
    delete_item(session, report)
    reverse_award(session, report.created_by, Activity.REPORT, report.id)


def remove_expired_pins(session: Session) -> None:
    report_ids = session.scalars(
        select(Report.id)
        .join(MapPin, (MapPin.id == Report.id) & (MapPin.type == PinType.REPORT))
        .where(
            Report.status == ReportStatus.RESOLVED,
            Report.resolved_at < get_current_time() - RESOLVED_PIN_LIFETIME,
        )
    )
    for report_id in report_ids:
        remove_pin(session, PinType.REPORT, report_id)


def list_nearby_reports(session: Session, query: NearbyReportQuery) -> list[NearbyReport]:
    """Verified reports count as open here: the problem is still there."""
    distance = Report.measure_distance(query.lat, query.lng)
    rows = session.execute(
        select(Report, distance)
        .where(
            Report.is_within(query.lat, query.lng, NEARBY_RADIUS_METRES),
            Report.type == query.type,
            Report.status.in_([ReportStatus.OPEN, ReportStatus.VERIFIED]),
            ~Report.is_hidden,
        )
        .order_by(distance)
        .limit(MAX_NEARBY_REPORT_COUNT)
    )
    return [
        NearbyReport(report=ReportSummary.model_validate(report), distance_metres=round(metres, 1))
        for report, metres in rows
    ]


def build_report_detail(session: Session, report: Report, viewer: User) -> ReportDetail:
    can_see_author = is_author_or_moderator(report.created_by, viewer)
    return ReportDetail(
        **dict(ReportSummary.model_validate(report)),
        mission=MISSIONS_BY_STATUS.get(report.status),
        is_own=report.created_by == viewer.id,
        is_hidden=report.is_hidden,
        created_by=report.created_by if can_see_author else None,
        author=report.author if can_see_author else None,
        award=find_award(session, viewer.id, Activity.REPORT, report.id),
    )
