import io
from pathlib import Path
from typing import Annotated

import rich.progress
import typer
from rich.console import Console

from treeward.areas.cities import list_city_choices
from treeward.database import open_transaction
from treeward.geography import Position
from treeward.inventory.columns import Field
from treeward.inventory.errors import InventoryFileError
from treeward.inventory.loading import (
    ChangeCounts,
    apply_staged_trees,
    stage_trees,
    vacuum_map_tables,
)
from treeward.inventory.service import ReadReport, convert_rows, read_rows

LISTED_NAME_COUNT = 5

commands = typer.Typer()

ColumnOption = Annotated[str | None, typer.Option(metavar="HEADER", rich_help_panel="Columns")]


def validate_encoding(encoding: str) -> str:
    try:
        io.TextIOWrapper(io.BytesIO(), encoding=encoding)
    except LookupError as error:
        raise typer.BadParameter(str(error)) from error
    return encoding


def validate_source_name(source_name: str) -> str:
    if not source_name.strip():
        raise typer.BadParameter("must not be empty.")
    return source_name.strip()


def print_summary(report: ReadReport, changes: ChangeCounts, *, is_dry_run: bool) -> None:
    unchanged_count = report.tree_count - changes.new_count - changes.updated_count
    unmatched_count = report.unmatched_name_counts.total()
    heading = "Dry run, nothing was written" if is_dry_run else "Imported"
    typer.echo(
        f"{heading}: {changes.new_count:,} new, "
        f"{changes.updated_count:,} updated, {unchanged_count:,} unchanged, "
        f"{report.bad_row_count:,} bad rows skipped."
    )
    typer.echo(
        f"Species: {report.matched_count:,} in the catalogue, {unmatched_count:,} kept by name, "
        f"{report.tree_count - report.matched_count - unmatched_count:,} with none."
    )
    for name, count in report.unmatched_name_counts.most_common(LISTED_NAME_COUNT):
        typer.echo(f"  {count:,} x {name!r}")
    if missing_fields := [
        field
        for field in (Field.SPECIES, Field.YEAR, Field.CIRCUMFERENCE)
        if field not in report.columns
    ]:
        hints = [f"{field} (--{field}-column)" for field in missing_fields]
        typer.echo(f"No column for: {', '.join(hints)}")
    if report.first_tree is not None:
        # Swapped coordinates are valid numbers, so only the operator can notice them.
        city = list_city_choices(Position.model_validate(report.first_tree))[0]
        typer.echo(
            f"The first tree is {city.distance_km} km from {city.name}, {city.country_code}."
        )


@commands.command()
def import_trees(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="CSV or GeoJSON, optionally .gz.")
    ],
    source_name: Annotated[
        str,
        typer.Option(
            callback=validate_source_name,
            help="The credit that the trees show. Repeat it exactly to update them.",
        ),
    ],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Check and count only.")] = False,
    encoding: Annotated[str, typer.Option(callback=validate_encoding)] = "utf-8-sig",
    id_column: ColumnOption = None,
    lat_column: ColumnOption = None,
    lng_column: ColumnOption = None,
    species_column: ColumnOption = None,
    original_name_column: ColumnOption = None,
    year_column: ColumnOption = None,
    circumference_column: ColumnOption = None,
) -> None:
    """Import a tree inventory. Bad rows are listed and skipped, and make the exit status 1."""
    options = {
        Field.ID: id_column,
        Field.LAT: lat_column,
        Field.LNG: lng_column,
        Field.SPECIES: species_column,
        Field.ORIGINAL_NAME: original_name_column,
        Field.YEAR: year_column,
        Field.CIRCUMFERENCE: circumference_column,
    }
    overrides = {field: header for field, header in options.items() if header is not None}
    console = Console(stderr=True, markup=False, highlight=False, emoji=False, soft_wrap=True)
    report = ReadReport()
    try:
        with open_transaction() as session:
            with rich.progress.open(
                file, "rb", description="Reading", console=console
            ) as binary_file:
                rows = read_rows(file, binary_file, encoding, overrides)
                changes = stage_trees(
                    session, source_name, convert_rows(rows, report, console.print)
                )
            if not dry_run:
                with console.status("Writing"):
                    apply_staged_trees(session, source_name)
    except InventoryFileError as error:
        console.print(f"Nothing was imported. {error}")
        raise typer.Exit(1) from error
    if not dry_run:
        vacuum_map_tables()
    print_summary(report, changes, is_dry_run=dry_run)
    if report.bad_row_count:
        raise typer.Exit(1)
