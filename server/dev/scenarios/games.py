from datetime import date, timedelta

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from dev.seed.games import PASSING_ANSWER_COUNT, store_ranked_run
from dev.seed.people import create_resident
from dev.seed.town import convert_to_position, travel_back
from treeward.clock import get_current_day
from treeward.games.challenges import CHALLENGE_LIFETIME, create_challenge
from treeward.games.days import get_last_closed_day
from treeward.games.grade import Game
from treeward.games.models import DailyPayout, GameRun
from treeward.school.service import record_attempt
from treeward.users.models import User

FLIGHT_SCORES = (70, 60, 50, 40, 30, 20, 10)
POSITION_WITHOUT_PASS = 3


def find_unused_day(session: Session) -> date:
    used_days = set(session.scalars(union(select(DailyPayout.day), select(GameRun.day))))
    day = get_last_closed_day()
    while day in used_days:
        day -= timedelta(days=1)
    return day


def build_unpaid_day(session: Session, user: User) -> dict[str, object]:
    """Seven flight scores on a closed day. The user is first; the third player has no pass."""
    day = find_unused_day(session)
    home_position = convert_to_position(0, 0)
    players = [user] + [
        create_resident(
            session, f"Pilot {number}", f"pilot-{number}-{day}@example.org", home_position
        )
        for number in range(2, len(FLIGHT_SCORES) + 1)
    ]
    for position, (player, score) in enumerate(zip(players, FLIGHT_SCORES, strict=True), start=1):
        store_ranked_run(session, player, Game.FLIGHT, score, day)
        if position != POSITION_WITHOUT_PASS:
            record_attempt(session, player.id, day, PASSING_ANSWER_COUNT)
    return {"day": day, "emailsByPosition": [player.email for player in players]}


def build_expired_challenge(session: Session, user: User) -> dict[str, object]:
    with travel_back(CHALLENGE_LIFETIME.days + 1):
        run = store_ranked_run(session, user, Game.LEAF, 7, get_current_day())
        challenge = create_challenge(session, user, run.id)
    return {"path": f"/c/{challenge.id}"}
