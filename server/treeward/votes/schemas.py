from datetime import date, datetime
from uuid import UUID

from treeward.schemas import ApiModel
from treeward.users.schemas import PublicUser


class VoteRequest(ApiModel):
    tree_id: UUID


class VoteDetail(ApiModel):
    user_id: UUID
    tree_id: UUID
    day: date
    # The tree's votes on `day`, including this one.
    vote_count: int


class Candidate(ApiModel):
    tree_id: UUID
    species_taxon_id: str | None
    species_name: str | None
    photo_key: str | None
    guardian: PublicUser | None
    creator: PublicUser | None
    vote_count: int


class TreeOfTheDay(ApiModel):
    day: date
    resets_at: datetime
    # Yesterday's winner.
    winner: Candidate | None
    candidates: list[Candidate]
    voted_tree_id: UUID | None
