from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.school import service
from treeward.school.schemas import DailyLesson, LessonAttempt, LessonResult

router = APIRouter(prefix="/school", tags=["school"])


@router.get("/lesson")
def get_daily_lesson(session: DatabaseSession, user: CurrentUser) -> DailyLesson:
    """Return today's lesson, without its solutions."""
    return service.get_daily_lesson(session, user.id)


@router.post("/attempts")
def submit_lesson_attempt(
    attempt: LessonAttempt, session: DatabaseSession, user: CurrentUser
) -> LessonResult:
    """Grade the answers. A later attempt never removes the day's pass."""
    return service.grade_attempt(session, user.id, attempt)
