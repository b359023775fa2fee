from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from treeward.clock import get_current_time
from treeward.database import Base

# Hexadecimal digits: 128 random bits.
KEY_LENGTH = 32


class MediaKind(StrEnum):
    PHOTO = "photo"
    AUDIO = "audio"


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (
        Index(
            "ix_media_unattached_content",
            "owner_id",
            "content_hash",
            unique=True,
            postgresql_where=text("NOT is_attached"),
        ),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[MediaKind]
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # SHA-256 of the uploaded bytes.
    content_hash: Mapped[str]
    duration_seconds: Mapped[float | None]
    is_attached: Mapped[bool] = mapped_column(default=False)
    # Media that is not public is served only to its owner and to moderators.
    is_public: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
