from sqlalchemy.orm import Session

from treeward.errors import ConflictError, ForbiddenError
from treeward.moderation.flags import count_pending_flags, mark_flags_reviewed
from treeward.moderation.models import Decision, DecisionAction
from treeward.moderation.schemas import DecisionRequest
from treeward.moderation.targets import Target, lock_target, remove_target, set_target_visibility
from treeward.reports.models import Report, ReportStatus
from treeward.reports.service import set_report_status
from treeward.trees.models import Tree
from treeward.users.models import User

# The status that each action needs, and the status that it sets.
REPORT_TRANSITIONS = {
    DecisionAction.VERIFY: (ReportStatus.OPEN, ReportStatus.VERIFIED),
    DecisionAction.REJECT: (ReportStatus.OPEN, ReportStatus.REJECTED),
    DecisionAction.RESOLVE: (ReportStatus.VERIFIED, ReportStatus.RESOLVED),
}


class DecisionNotApplicableError(ConflictError):
    """Usually another moderator decided first."""

    def __init__(self, action: DecisionAction) -> None:
        super().__init__("DECISION_NOT_APPLICABLE", f"The item's state does not allow {action}.")


def advance_report(session: Session, target: Target, action: DecisionAction) -> None:
    required_status, next_status = REPORT_TRANSITIONS[action]
    if not isinstance(target, Report) or target.status is not required_status:
        raise DecisionNotApplicableError(action)
    if action is DecisionAction.REJECT:
        mark_flags_reviewed(session, target)
    set_report_status(session, target, next_status)


def conclude_review(session: Session, target: Target, action: DecisionAction) -> None:
    """One decision settles both the flags and the duplicate check of an item."""
    is_possible_duplicate = isinstance(target, Tree) and target.is_possible_duplicate
    if not (is_possible_duplicate or count_pending_flags(session, target)):
        raise DecisionNotApplicableError(action)
    mark_flags_reviewed(session, target)
    if action is DecisionAction.REMOVE:
        remove_target(session, target)
        return
    if isinstance(target, Tree):
        target.duplicate_of_id = None
    set_target_visibility(session, target, is_hidden=False)


def apply_decision(session: Session, moderator: User, request: DecisionRequest) -> Decision:
    target = lock_target(session, request.item_type, request.item_id, moderator)
    if target.created_by == moderator.id:
        raise ForbiddenError("OWN_ITEM", "A moderator cannot decide on their own item.")
    if request.action in REPORT_TRANSITIONS:
        advance_report(session, target, request.action)
    else:
        conclude_review(session, target, request.action)
    decision = Decision(moderator=moderator, **request.model_dump(by_alias=False))
    session.add(decision)
    session.flush()
    return decision
