from typing import Annotated

from pydantic import StringConstraints

from treeward.schemas import ApiModel

MediaKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class PhotoUpload(ApiModel):
    photo_key: str


class AudioUpload(ApiModel):
    audio_key: str
