from pydantic import Field

from treeward.languages import LocalisedText
from treeward.schemas import ApiModel


class Suggestion(ApiModel):
    taxon_id: str
    name: str = Field(description="The English name. GET /species has the translations.")
    scientific_name: str
    confidence: float = Field(ge=0, le=1)


class GenusSuggestion(ApiModel):
    scientific_name: str
    names: LocalisedText = Field(description="With the indefinite article, such as 'an oak'.")


class Recognition(ApiModel):
    suggestions: list[Suggestion] = Field(description="Best first. Empty if isPlant is false.")
    genus: GenusSuggestion | None = Field(description="Set if only the genus is certain.")
    is_plant: bool
    is_low_confidence: bool
