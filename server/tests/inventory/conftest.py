import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from treeward.cli import app
from treeward.trees.models import Tree


@pytest.fixture
def import_file(database, tmp_path):
    def run_import(content, *options, name="trees.csv", source_name="Town"):
        path = tmp_path / name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        arguments = ["import-trees", str(path), "--source-name", source_name, *options]
        return CliRunner().invoke(app, arguments, catch_exceptions=False)

    return run_import


@pytest.fixture
def list_trees(session):
    columns = (
        Tree.source_id,
        Tree.lat,
        Tree.lng,
        Tree.species_name,
        Tree.planting_year,
        Tree.circumference_cm,
    )
    return lambda: [
        tuple(row) for row in session.execute(select(*columns).order_by(Tree.source_id))
    ]
