"""The sample accounts, with the history of rewards that gives them their ranks."""

from uuid import uuid4

from sqlalchemy.orm import Session

from dev.seed.town import Town, convert_to_position, travel_back
from treeward.areas.cities import list_city_choices
from treeward.areas.schemas import HomeAreaUpdate
from treeward.areas.service import apply_home_area
from treeward.friends.service import add_friend
from treeward.geography import Position
from treeward.rewards.models import Activity
from treeward.rewards.service import grant_award
from treeward.users.models import Role, User
from treeward.users.service import get_or_create_user

RANGER_NAME = "Maya"
MODERATOR_NAME = "Lena"
# The number of days on which each neighbour played, spread over the past year.
PLAYED_DAY_COUNTS = {
    "Lena": 40,
    "Tomas": 30,
    "Amira": 22,
    "Maya": 14,
    "Jonas": 12,
    "Sofia": 9,
    "Noah": 7,
    "Priya": 5,
    "Emre": 4,
    "Zofia": 2,
    "Mateo": 1,
    "Yuki": 0,
}
DISTANT_HOME_POSITIONS = {
    "Ida": Position(lat=48.25, lng=16.44),
    "Felix": Position(lat=47.07, lng=15.44),
    "Aoife": Position(lat=53.35, lng=-6.26),
}
RANGER_FRIEND_NAMES = ("Tomas", "Amira", "Jonas")


def get_sample_email(name: str) -> str:
    return f"{name.lower()}@example.org"


def create_resident(session: Session, name: str, email: str, home_position: Position) -> User:
    user = get_or_create_user(session, email)
    user.display_name = name
    city_id = list_city_choices(home_position)[0].id
    apply_home_area(user, HomeAreaUpdate(**home_position.model_dump(), city_id=city_id))
    return user


def seed_game_rewards(session: Session, town: Town, user: User, day_count: int) -> None:
    for days_ago in sorted(town.random.sample(range(8, 300), day_count), reverse=True):
        with travel_back(days_ago):
            activity = town.random.choice([Activity.WASTE, Activity.LEAF, Activity.SIZE])
            grant_award(session, user.id, activity, uuid4(), unit_count=town.random.randint(25, 50))
            session.flush()


def seed_people(session: Session, town: Town) -> None:
    for name, day_count in PLAYED_DAY_COUNTS.items():
        user = create_resident(session, name, get_sample_email(name), convert_to_position(0, 0))
        seed_game_rewards(session, town, user, day_count)
        town.users[name] = user
    for name, position in DISTANT_HOME_POSITIONS.items():
        user = create_resident(session, name, get_sample_email(name), position)
        seed_game_rewards(session, town, user, town.random.randint(5, 25))
    town.users[MODERATOR_NAME].role = Role.MODERATOR
    for name in RANGER_FRIEND_NAMES:
        add_friend(session, town.users[RANGER_NAME], town.users[name].invite_code)
