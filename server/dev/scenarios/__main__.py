"""Builds one starting state: `python -m dev.scenarios NAME [--email EMAIL]`."""

import json
from collections.abc import Callable

import typer
from sqlalchemy.orm import Session

from dev.scenarios.boost import build_boost_cap
from dev.scenarios.games import build_expired_challenge, build_unpaid_day
from dev.seed.people import RANGER_NAME, get_sample_email
from treeward.database import open_transaction
from treeward.discovery import import_domain_modules
from treeward.users.models import User
from treeward.users.service import get_or_create_user

SCENARIOS: dict[str, Callable[[Session, User], dict[str, object]]] = {
    "boost-cap": build_boost_cap,
    "unpaid-day": build_unpaid_day,
    "expired-challenge": build_expired_challenge,
}


def build_scenario(name: str, email: str = get_sample_email(RANGER_NAME)) -> None:
    """Build the state around the account with this address, and print its facts as JSON."""
    if name not in SCENARIOS:
        raise typer.BadParameter(f"choose one of {', '.join(SCENARIOS)}.", param_hint="NAME")
    import_domain_modules("models")
    with open_transaction() as session:
        facts = SCENARIOS[name](session, get_or_create_user(session, email))
    typer.echo(json.dumps(facts, default=str))


typer.run(build_scenario)
