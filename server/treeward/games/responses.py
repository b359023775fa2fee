"""Builds the responses that combine a run with the player's progress."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.atlas.service import get_unlocked_kind_ids
from treeward.clock import get_current_day, get_day_start
from treeward.games.challenges import list_own_challenges
from treeward.games.leaderboards import build_standings, get_best_scores
from treeward.games.models import GameRun
from treeward.games.payout import DAILY_REWARD_AMOUNT
from treeward.games.quiz.schemas import WasteSetup
from treeward.games.quiz.waste_kinds import WASTE_KINDS, WASTE_KINDS_BY_ID
from treeward.games.runs import get_rewarded_activity, get_setup
from treeward.games.schemas import (
    AtlasProgress,
    DailyPosition,
    GamesSummary,
    GameStatus,
    RunResult,
    RunScore,
    StartedRun,
)
from treeward.rewards.service import find_award, limit_unit_count
from treeward.school.service import has_passed


def build_started_run(session: Session, user_id: UUID, run: GameRun) -> StartedRun:
    setup = get_setup(run)
    started_run = StartedRun(
        id=run.id, setup=setup, best_score=get_best_scores(session, user_id, run.day)[run.game]
    )
    activity = get_rewarded_activity(run)
    if activity is not None and setup.game != "flight":
        started_run.earnable_eit = limit_unit_count(session, user_id, activity, len(setup.rounds))
    if activity is not None and isinstance(setup, WasteSetup):
        kind_ids = {waste_round.kind_id for waste_round in setup.rounds}
        unlocked_kind_ids = get_unlocked_kind_ids(session, user_id)
        started_run.locked_waste_kind_ids = sorted(kind_ids - unlocked_kind_ids)
    return started_run


def build_run_result(session: Session, user_id: UUID, run: GameRun) -> RunResult:
    standing = None
    if run.is_ranked:
        standings = build_standings(run.game, run.day)
        standing = session.execute(select(standings).where(standings.c.user_id == user_id)).one()
    activity = get_rewarded_activity(run)
    return RunResult(
        **dict(RunScore.model_validate(run)),
        award=find_award(session, user_id, activity, run.id) if activity else None,
        daily_position=DailyPosition.model_validate(standing) if standing else None,
        is_best_today=standing is not None and standing.run_id == run.id,
        new_waste_kinds=[WASTE_KINDS_BY_ID[kind_id].slug for kind_id in run.new_waste_kind_ids],
        atlas=build_atlas_progress(session, user_id),
    )


def build_summary(session: Session, user_id: UUID) -> GamesSummary:
    day = get_current_day()
    return GamesSummary(
        resets_at=get_day_start(day + timedelta(days=1)),
        games=[
            GameStatus(game=game, best_score=best_score)
            for game, best_score in get_best_scores(session, user_id, day).items()
        ],
        has_passed_school=has_passed(session, user_id, day),
        atlas=build_atlas_progress(session, user_id),
        daily_reward_amount=DAILY_REWARD_AMOUNT,
        challenges=list_own_challenges(session, user_id),
    )


def build_atlas_progress(session: Session, user_id: UUID) -> AtlasProgress:
    found_count = len(get_unlocked_kind_ids(session, user_id))
    return AtlasProgress(found_count=found_count, kind_count=len(WASTE_KINDS))
