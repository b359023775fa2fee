from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from treeward.media.schemas import MediaKey
from treeward.posts.models import MAX_POST_LENGTH
from treeward.schemas import ApiModel, StorableText
from treeward.users.schemas import PublicUser


class FeedScope(StrEnum):
    CITY = "city"
    FRIENDS = "friends"


class PostUpload(ApiModel):
    text: Annotated[
        StorableText,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_POST_LENGTH),
    ]
    photo_key: MediaKey | None = None


class PostDetail(ApiModel):
    id: UUID
    text: str
    photo_key: str | None
    author_id: UUID
    author: PublicUser
    is_hidden: bool
    created_at: datetime
    is_own: bool = False
