"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import shutil
from typing import Annotated

import typer
from sqlalchemy import select

from dev.databases import delete_redis_keys, drop_database, migrate_database
from dev.prerequisites import check_redis, prepare_postgresql
from dev.seed.main import seed_town
from dev.seed.people import MODERATOR_NAME, RANGER_NAME, get_sample_email
from treeward.config import get_settings
from treeward.database import open_transaction
from treeward.discovery import import_domain_modules
from treeward.media.storage import list_media_directories
from treeward.users.models import User


def delete_stored_data() -> None:
    drop_database(get_settings().database_url)
    delete_redis_keys()
    for directory in list_media_directories():
        shutil.rmtree(directory)


def prepare_database(
    reset: Annotated[
        bool, typer.Option("--reset", help="First delete the database and its media.")
    ] = False,
) -> None:
    settings = get_settings()
    check_redis(settings.redis_url)
    prepare_postgresql(settings.database_url)
    if reset:
        delete_stored_data()
        prepare_postgresql(settings.database_url)
    migrate_database()
    import_domain_modules("models")
    with open_transaction() as session:
        if session.scalar(select(User.id).limit(1)) is None:
            typer.echo("Seeding the sample town ...")
            seed_town(session)
    typer.echo(
        f"Test logins: {get_sample_email(RANGER_NAME)} (ranger), "
        f"{get_sample_email(MODERATOR_NAME)} (moderator), or any new address. "
        "The code arrives in the local inbox."
    )


if __name__ == "__main__":
    typer.run(prepare_database)
