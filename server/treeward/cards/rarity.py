"""A species' share of the identified active trees, without a scan of the trees table."""

from sqlalchemy import text
from sqlalchemy.orm import Session

from treeward.cards.models import Rarity
from treeward.map.grid import CELL_LEVELS
from treeward.trees.models import Tree

MIN_TREE_COUNT_FOR_RARITY = 100
RARE_BELOW_PCT = 1
UNCOMMON_BELOW_PCT = 5

# The map's counts cover the species in the catalogue, but include possible duplicates, which are
# not active. Two partial indexes supply those and the species that the catalogue lacks.
COUNT_IDENTIFIED_TREES = text("""
    WITH species_counts (species, tree_count) AS (
        SELECT species_taxon_id, pin_count FROM map_cells
        WHERE level = :level AND type = 'tree' AND species_taxon_id <> ''
        UNION ALL
        SELECT species_taxon_id, delta FROM map_count_changes
        WHERE type = 'tree' AND species_taxon_id IS NOT NULL
        UNION ALL
        SELECT species_taxon_id, -1 FROM trees
        WHERE duplicate_of_id IS NOT NULL AND NOT is_hidden
        UNION ALL
        SELECT species_name, 1 FROM trees
        WHERE species_taxon_id IS NULL AND species_name IS NOT NULL AND status = 'active'
    )
    SELECT coalesce(sum(tree_count) FILTER (WHERE species = :species), 0),
           coalesce(sum(tree_count), 0)
    FROM species_counts
""")


def classify_rarity(species_tree_count: int, total_tree_count: int) -> Rarity:
    if total_tree_count < MIN_TREE_COUNT_FOR_RARITY:
        return Rarity.COMMON
    if species_tree_count * 100 < total_tree_count * RARE_BELOW_PCT:
        return Rarity.RARE
    if species_tree_count * 100 < total_tree_count * UNCOMMON_BELOW_PCT:
        return Rarity.UNCOMMON
    return Rarity.COMMON


def calculate_rarity(session: Session, tree: Tree) -> Rarity | None:
    """Return None for a tree without a species."""
    if tree.species_name is None:
        return None
    parameters = {"level": max(CELL_LEVELS), "species": tree.species_taxon_id or tree.species_name}
    species_tree_count, total_tree_count = session.execute(COUNT_IDENTIFIED_TREES, parameters).one()
    return classify_rarity(species_tree_count, total_tree_count)
