from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from treeward.database import Base
from treeward.leaderboards.schemas import Scope


class PointTally(Base):
    """The number of users of one area who have `rank_points` is the sum of `user_count`.

    A trigger on `users` only appends rows, so that awards never wait for a shared counter.
    """

    __tablename__ = "point_tallies"
    __table_args__ = (
        Index(None, "scope", "area_id", "rank_points", postgresql_include=["user_count"]),
        Index("ix_point_tallies_not_compacted", "id", postgresql_where=text("NOT is_compacted")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    scope: Mapped[Scope]
    # The empty string for the world.
    area_id: Mapped[str]
    rank_points: Mapped[int]
    user_count: Mapped[int]
    is_compacted: Mapped[bool] = mapped_column(server_default="false")
