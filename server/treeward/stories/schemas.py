from datetime import datetime
from uuid import UUID

from treeward.media.schemas import MediaKey
from treeward.schemas import ApiModel
from treeward.users.schemas import PublicUser


class StoryUpload(ApiModel):
    tree_id: UUID
    audio_key: MediaKey


class StoryDetail(ApiModel):
    id: UUID
    tree_id: UUID
    audio_key: str
    duration_sec: int
    created_by: UUID
    author: PublicUser
    is_hidden: bool
    created_at: datetime
    is_own: bool = False
