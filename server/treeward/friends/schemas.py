from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from treeward.progress.ranks import Rank
from treeward.schemas import ApiModel, StorableText, remove_whitespace
from treeward.users.schemas import PublicUser

InviteCode = Annotated[
    StorableText, Field(max_length=32), AfterValidator(remove_whitespace), AfterValidator(str.upper)
]


class FriendRequest(ApiModel):
    invite_code: InviteCode


class Friend(ApiModel):
    user: PublicUser
    rank: Rank
    slot_boost_pct: int
    created_at: datetime


class Boost(ApiModel):
    boost_pct: int
    max_boost_pct: int
    max_slot_boost_pct: int
    boost_pct_per_active_day: int
    activity_window_days: int
    friend_count: int
