from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from treeward.clock import get_current_day, get_current_time
from treeward.errors import ConflictError
from treeward.school.catalogue import get_lesson_slug, load_lesson
from treeward.school.models import EcoSchoolPass
from treeward.school.schemas import (
    DailyLesson,
    GradedAnswer,
    LessonAttempt,
    LessonQuestion,
    LessonResult,
)

REQUIRED_CORRECT_COUNT = 4
# A lesson opened shortly before midnight can still be finished. It counts for the new day.
ROTATION_GRACE_PERIOD = timedelta(minutes=30)


def has_passed(session: Session, user_id: UUID, day: date) -> bool:
    condition = exists().where(
        EcoSchoolPass.user_id == user_id, EcoSchoolPass.day == day, EcoSchoolPass.passed
    )
    return session.execute(select(condition)).scalar_one()


def get_daily_lesson(session: Session, user_id: UUID) -> DailyLesson:
    day = get_current_day()
    slug = get_lesson_slug(day)
    lesson = load_lesson(slug)
    return DailyLesson(
        slug=slug,
        day=day,
        title=lesson.title,
        cards=lesson.cards,
        questions=[
            LessonQuestion(text=question.text, options=question.options)
            for question in lesson.questions
        ],
        required_correct_count=REQUIRED_CORRECT_COUNT,
        has_passed_today=has_passed(session, user_id, day),
    )


def record_attempt(session: Session, user_id: UUID, day: date, correct_count: int) -> bool:
    """Keep the day's best attempt, and return whether that one passed."""
    statement = insert(EcoSchoolPass).values(
        user_id=user_id,
        day=day,
        correct=correct_count,
        passed=correct_count >= REQUIRED_CORRECT_COUNT,
    )
    upsert = statement.on_conflict_do_update(
        index_elements=[EcoSchoolPass.user_id, EcoSchoolPass.day],
        set_={
            "correct": func.greatest(EcoSchoolPass.correct, statement.excluded.correct),
            "passed": EcoSchoolPass.passed | statement.excluded.passed,
        },
    )
    return session.execute(upsert.returning(EcoSchoolPass.passed)).scalar_one()


def grade_attempt(session: Session, user_id: UUID, attempt: LessonAttempt) -> LessonResult:
    now = get_current_time()
    open_slugs = {get_lesson_slug(time.date()) for time in (now, now - ROTATION_GRACE_PERIOD)}
    if attempt.lesson_slug not in open_slugs:
        raise ConflictError("LESSON_EXPIRED", "A new lesson has started. Open it to continue.")
    questions = load_lesson(attempt.lesson_slug).questions
    answers = [
        GradedAnswer(
            option_index=option_index,
            correct_option_index=question.correct_option_index,
            explanation=question.explanation,
        )
        for question, option_index in zip(questions, attempt.option_indices, strict=True)
    ]
    correct_count = sum(answer.option_index == answer.correct_option_index for answer in answers)
    has_passed_today = record_attempt(session, user_id, now.date(), correct_count)
    return LessonResult(
        correct_count=correct_count,
        is_passed=correct_count >= REQUIRED_CORRECT_COUNT,
        has_passed_today=has_passed_today,
        answers=answers,
    )
