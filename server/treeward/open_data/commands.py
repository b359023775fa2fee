from pathlib import Path
from typing import Annotated

import typer

from treeward.database import open_transaction
from treeward.open_data.datasets import DATASETS
from treeward.open_data.writers import write_csv, write_geojson

BATCH_ROW_COUNT = 5000
WRITERS = {"csv": write_csv, "geojson": write_geojson}

commands = typer.Typer()


@commands.command()
def export_open_data(
    output_directory: Annotated[Path, typer.Argument(file_okay=False)] = Path("open-data"),
) -> None:
    """Write trees, plantings and reports as CSV and GeoJSON, without personal data."""
    with open_transaction() as session:
        # All six files describe the same moment.
        connection = session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        try:
            output_directory.mkdir(parents=True, exist_ok=True)
            for name, statement in DATASETS.items():
                for suffix, write_file in WRITERS.items():
                    rows = connection.execute(
                        statement.execution_options(yield_per=BATCH_ROW_COUNT)
                    )
                    path = output_directory / f"{name}.{suffix}"
                    # A web server that publishes the directory never serves half a file.
                    partial_path = path.with_name(f".{path.name}.partial")
                    write_file(partial_path, list(rows.keys()), rows)
                    partial_path.replace(path)
                    typer.echo(path)
        except OSError as error:
            raise typer.BadParameter(str(error), param_hint="OUTPUT_DIRECTORY") from error
