from datetime import datetime
from typing import Annotated

import typer

from treeward.database import open_transaction
from treeward.games.days import get_last_closed_day
from treeward.games.payout import pay_day

commands = typer.Typer()


@commands.command()
def pay_daily_rewards(
    day: Annotated[
        datetime | None,
        typer.Option(formats=["%Y-%m-%d"], help="A UTC day. Defaults to the last closed day."),
    ] = None,
) -> None:
    """Pay the flight game's top five of a day. A day is paid only once."""
    last_closed_day = get_last_closed_day()
    payout_day = day.date() if day else last_closed_day
    if payout_day > last_closed_day:
        raise typer.BadParameter(
            f"{payout_day} is still open; the last closed day is {last_closed_day}.",
            param_hint="--day",
        )
    with open_transaction() as session:
        rewards = pay_day(session, payout_day)
    if rewards is None:
        typer.echo(f"{payout_day} was already paid.")
        return
    typer.echo(f"Paid {payout_day}. Winner count: {len(rewards)}.")
    for reward in rewards:
        typer.echo(f"Position {reward.position}: {reward.amount} EIT to user {reward.user_id}")
