from uuid import uuid4

from sqlalchemy.orm import Session

from dev.seed.people import create_resident
from dev.seed.town import convert_to_position, travel_back
from treeward.friends.boost import get_boost_pct
from treeward.friends.service import add_friend
from treeward.rewards.models import Activity
from treeward.rewards.service import grant_award
from treeward.users.models import User

FRIEND_COUNT = 11
ACTIVE_DAY_COUNT = 3


def build_boost_cap(session: Session, user: User) -> dict[str, object]:
    """Give the user 11 friends whose activity fills each slot to 30%."""
    for number in range(1, FRIEND_COUNT + 1):
        email = f"friend-{number}-{user.id.hex[:8]}@example.org"
        friend = create_resident(session, f"Friend {number}", email, convert_to_position(0, 0))
        for days_ago in range(ACTIVE_DAY_COUNT):
            with travel_back(days_ago):
                grant_award(session, friend.id, Activity.LEAF, uuid4())
                session.flush()
        add_friend(session, user, friend.invite_code)
    return {"boostPct": get_boost_pct(session, user.id)}
