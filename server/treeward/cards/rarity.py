"""A species' share of the identified active trees, without a scan of the trees table."""

from sqlalchemy import ColumnElement, func, select, text
from sqlalchemy.orm import Session

from treeward.cards.models import Rarity
from treeward.map.grid import CELL_LEVELS
from treeward.trees.models import IS_UNCATALOGUED_SQL, Tree

MIN_TREE_COUNT_FOR_RARITY = 100
RARE_BELOW_PCT = 1
UNCOMMON_BELOW_PCT = 5

# The map counts the tree pins of each species in the catalogue, and all tree pins under ''.
# Possible duplicates have a pin but are not active, so they are subtracted.
COUNT_TREE_PINS = text("""
    WITH species_counts (taxon_id, tree_count) AS (
        SELECT species_taxon_id, pin_count FROM map_cells WHERE level = :level AND type = 'tree'
        UNION ALL
        SELECT unnest(ARRAY['', species_taxon_id]), delta FROM map_count_changes
        WHERE type = 'tree'
        UNION ALL
        SELECT species_taxon_id, -1 FROM trees WHERE duplicate_of_id IS NOT NULL AND NOT is_hidden
    )
    SELECT coalesce(sum(tree_count) FILTER (WHERE taxon_id = :taxon_id), 0) AS species_count,
           coalesce(sum(tree_count) FILTER (WHERE taxon_id <> ''), 0) AS catalogued_count,
           coalesce(sum(tree_count) FILTER (WHERE taxon_id = ''), 0) AS pin_count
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


def count_uncatalogued_trees(session: Session, *conditions: ColumnElement[bool]) -> int:
    """Count imported trees of species that the catalogue lacks, through a partial index."""
    statement = select(func.count()).select_from(Tree).where(text(IS_UNCATALOGUED_SQL), *conditions)
    return session.execute(statement).scalar_one()


def calculate_rarity(session: Session, tree: Tree) -> Rarity | None:
    """Return None for a tree without a species."""
    if tree.species_name is None:
        return None
    parameters = {"level": max(CELL_LEVELS), "taxon_id": tree.species_taxon_id}
    species_count, catalogued_count, pin_count = session.execute(COUNT_TREE_PINS, parameters).one()
    if tree.species_taxon_id is None:
        species_count = count_uncatalogued_trees(session, Tree.species_name == tree.species_name)

    # The total is between these two bounds. The slow exact count matters only near a threshold.
    rarity = classify_rarity(species_count, catalogued_count)
    if rarity is classify_rarity(species_count, pin_count):
        return rarity
    return classify_rarity(species_count, catalogued_count + count_uncatalogued_trees(session))
