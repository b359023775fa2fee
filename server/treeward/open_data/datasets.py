"""The public columns of each dataset. None of them identifies a user."""

from typing import Any

from sqlalchemy import ColumnElement, Date, Select, cast, select
from sqlalchemy.orm import InstrumentedAttribute

from treeward.plantings.models import Planting
from treeward.reports.models import Report, ReportStatus
from treeward.trees.models import Tree
from treeward.trees.service import IS_TREE_PUBLIC


def truncate_to_day(column: InstrumentedAttribute[Any], name: str) -> ColumnElement[Any]:
    """Exact times and positions together would trace a person's walk."""
    return cast(column, Date).label(name)


DATASETS: dict[str, Select[*tuple[Any, ...]]] = {
    "trees": select(
        Tree.id,
        Tree.lat,
        Tree.lng,
        Tree.species_name.label("scientific_name"),
        Tree.species_taxon_id.label("taxon_id"),
        Tree.species_state,
        Tree.guardian_id.is_not(None).label("is_guarded"),
        Tree.planting_year,
        Tree.circumference_cm,
        Tree.source_name.label("inventory_name"),
        Tree.source_id.label("inventory_id"),
        truncate_to_day(Tree.created_at, "added_on"),
    ).where(IS_TREE_PUBLIC),
    "plantings": select(
        Planting.id,
        Planting.lat,
        Planting.lng,
        Planting.species_name,
        Planting.species_taxon_id.label("taxon_id"),
        Planting.planted_on,
    ).where(~Planting.is_hidden),
    "reports": select(
        Report.id,
        Report.lat,
        Report.lng,
        Report.type,
        Report.status,
        Report.note,
        truncate_to_day(Report.created_at, "reported_on"),
        truncate_to_day(Report.resolved_at, "resolved_on"),
    ).where(~Report.is_hidden, Report.status != ReportStatus.REJECTED),
}
