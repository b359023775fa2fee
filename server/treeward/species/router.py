from fastapi import APIRouter

from treeward.species.catalogue import list_species
from treeward.species.schemas import CatalogueSpecies, SpeciesCatalogue

router = APIRouter(prefix="/species", tags=["species"])


@router.get("")
def get_species_catalogue() -> SpeciesCatalogue:
    """The whole catalogue, which the app stores for offline search."""
    return SpeciesCatalogue(items=[CatalogueSpecies.from_species(item) for item in list_species()])
