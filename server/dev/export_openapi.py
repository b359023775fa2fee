"""Writes openapi.json, or with --check fails if it is stale: `python -m dev.export_openapi`."""

import json
import os
from pathlib import Path
from typing import Annotated

import typer

from treeward.events.schemas import EventProtocol

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    # Importing the application reads its settings, but connects to nothing.
    os.environ.setdefault("DATABASE_URL", "postgresql://localhost/unused")
    os.environ.setdefault("SECRET_KEY", "unused-by-the-openapi-export")
    from treeward.main import app

    document = app.openapi()
    protocol = EventProtocol.model_json_schema(
        mode="serialization", ref_template="#/components/schemas/{model}"
    )
    schemas = (
        protocol.pop("$defs") | {"EventProtocol": protocol} | document["components"]["schemas"]
    )
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


def export_openapi(check: Annotated[bool, typer.Option("--check")] = False) -> None:
    content = render_openapi()
    if not check:
        OPENAPI_PATH.write_text(content, encoding="utf-8")
    elif content != OPENAPI_PATH.read_text(encoding="utf-8"):
        raise SystemExit("openapi.json is stale. Run: python -m dev.export_openapi")


if __name__ == "__main__":
    typer.run(export_openapi)
