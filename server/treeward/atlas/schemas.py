from datetime import datetime

from treeward.games.quiz.waste_kinds import WasteBin, WasteKindSlug
from treeward.schemas import ApiModel


class AtlasKind(ApiModel):
    id: int
    slug: WasteKindSlug
    bin: WasteBin
    # Null while the kind is locked.
    first_at: datetime | None


class WasteAtlas(ApiModel):
    kinds: list[AtlasKind]
