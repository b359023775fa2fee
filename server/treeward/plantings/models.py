from datetime import date, datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from treeward.geography import LocatedMixin
from treeward.items.models import ItemType, PhotoItem


class Planting(LocatedMixin, PhotoItem):
    __tablename__ = "plantings"
    __table_args__ = (Index(None, "created_by", "created_at", "id"),)

    item_type = ItemType.PLANTING

    species_name: Mapped[str]
    # Null for a species that the catalogue lacks.
    species_taxon_id: Mapped[str | None]
    planted_on: Mapped[date]
    captured_at: Mapped[datetime]
