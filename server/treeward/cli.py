"""The operator's `treeward` command."""

import typer

from treeward.discovery import import_domain_modules

app = typer.Typer(
    help="Operate a Treeward server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

import_domain_modules("models")
for module in import_domain_modules("commands"):
    app.add_typer(module.commands)
