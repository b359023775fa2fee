from datetime import datetime
from uuid import UUID

from treeward.cards.models import Rarity
from treeward.schemas import ApiModel


class CardDetail(ApiModel):
    id: UUID
    tree_id: UUID
    owner_id: UUID
    rarity: Rarity
    species_taxon_id: str | None
    # The scientific name.
    species_name: str
    photo_key: str | None
    # False once the tree is deleted, and while it is hidden.
    is_tree_available: bool
    crafted_at: datetime


class RarityCounts(ApiModel):
    common: int = 0
    uncommon: int = 0
    rare: int = 0


class CollectionSummary(ApiModel):
    card_count: int
    species_count: int
    rarity_counts: RarityCounts
