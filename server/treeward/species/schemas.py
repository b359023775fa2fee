from typing import Self

from treeward.languages import LocalisedText
from treeward.schemas import ApiModel
from treeward.species.catalogue import CrownForm, LeafType, Species


class CatalogueSpecies(ApiModel):
    taxon_id: str
    scientific_name: str
    genus: str
    names: LocalisedText
    hints: LocalisedText
    crown_form: CrownForm
    leaf_type: LeafType

    @classmethod
    def from_species(cls, species: Species) -> Self:
        return cls(
            taxon_id=species.taxon_id,
            scientific_name=species.scientific_name,
            genus=species.genus,
            names=LocalisedText(en=species.name_en, de=species.name_de),
            hints=LocalisedText(en=species.hint_en, de=species.hint_de),
            crown_form=species.crown_form,
            leaf_type=species.leaf_type,
        )


class SpeciesCatalogue(ApiModel):
    items: list[CatalogueSpecies]
