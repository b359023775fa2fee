from pathlib import Path
from typing import Annotated

import typer

from treeward.database import open_transaction
from treeward.recognition.scan_export import write_confirmed_scans

commands = typer.Typer()


@commands.command()
def export_confirmed_scans(
    output_directory: Annotated[Path, typer.Argument(file_okay=False, writable=True)],
) -> None:
    """Write the photos of confirmed trees and a manifest.csv for the training command."""
    if output_directory.exists() and any(output_directory.iterdir()):
        raise typer.BadParameter(f"{output_directory} is not empty.", param_hint="OUTPUT_DIRECTORY")
    with open_transaction() as session:
        photo_count = write_confirmed_scans(session, output_directory)
    typer.echo(f"Exported {photo_count} photos to {output_directory / 'manifest.csv'}.")
