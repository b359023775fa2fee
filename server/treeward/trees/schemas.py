from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from treeward.cards.models import Rarity
from treeward.geography import ItemPosition
from treeward.media.schemas import MediaKey
from treeward.rewards.schemas import Award
from treeward.schemas import ApiModel, DeviceTime, StorableText
from treeward.trees.models import SpeciesState, TreeStatus
from treeward.users.schemas import PublicUser

CO2_KG_PER_TREE_YEAR = 22

TaxonId = Annotated[StorableText, Field(max_length=100)]


class TreeUpload(ItemPosition):
    """With neither `speciesTaxonId` nor `isSpeciesUnknown`, the server recognises the species."""

    photo_key: MediaKey
    captured_at: DeviceTime
    accuracy_metres: Annotated[float, Field(ge=0)] | None = None
    species_taxon_id: TaxonId | None = None
    confidence: Annotated[float, Field(ge=0, le=1)] | None = None
    is_species_unknown: bool | None = None
    existing_tree_id: UUID | None = None


class SpeciesUpdate(ApiModel):
    """A null `speciesTaxonId` marks the tree as Unknown."""

    species_taxon_id: TaxonId | None


class StoredSuggestion(ApiModel):
    taxon_id: str
    confidence: float


class TreeSummary(ApiModel):
    id: UUID
    lat: float
    lng: float
    status: TreeStatus
    species_state: SpeciesState
    species_taxon_id: str | None
    species_name: str | None
    photo_key: str | None
    guardian_id: UUID | None
    created_by: UUID | None
    created_at: datetime


class NearbyTree(ApiModel):
    tree: TreeSummary
    distance_metres: float


class TreeDetail(TreeSummary):
    confidence: float | None
    suggestions: list[StoredSuggestion] | None
    accuracy_metres: float | None
    captured_at: datetime | None
    creator: PublicUser | None
    guardian: PublicUser | None
    guarded_since: datetime | None
    is_possible_duplicate: bool
    is_hidden: bool
    source_name: str | None
    planting_year: int | None
    circumference_cm: float | None
    co2_kg_per_year: int = Field(default=CO2_KG_PER_TREE_YEAR, alias="co2KgPerYear")
    # What the caller earned for this scan.
    award: Award | None = None
    # Today's votes.
    vote_count: int = 0
    # Whether the caller has voted today, for any tree, and whether for this one.
    has_voted_today: bool = False
    is_my_vote: bool = False
    story_count: int = 0
    # That of the caller's card, or what a new card would get. Null without a species.
    rarity: Rarity | None = None
    my_card_id: UUID | None = None
