import typer

from treeward.database import open_transaction
from treeward.users.models import Role
from treeward.users.service import find_user_by_email

commands = typer.Typer()


def set_role(email: str, role: Role) -> None:
    with open_transaction() as session:
        user = find_user_by_email(session, email.strip().lower())
        if user is None:
            raise typer.BadParameter(
                f"no account has the address {email!r}; the user must sign in once first.",
                param_hint="EMAIL",
            )
        user.role = role
    typer.echo(f"{user.email} is now a {role}.")


@commands.command()
def grant_moderator(email: str) -> None:
    """Give an existing account the moderator role."""
    set_role(email, Role.MODERATOR)


@commands.command()
def revoke_moderator(email: str) -> None:
    """Return a moderator to the ranger role."""
    set_role(email, Role.RANGER)
