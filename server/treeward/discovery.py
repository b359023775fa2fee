"""Finds the conventional modules of the domain packages."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType
from typing import Literal

import treeward


def import_domain_modules(
    module_name: Literal["models", "router", "tasks", "commands"],
) -> list[ModuleType]:
    """Import `treeward.<domain>.<module_name>` for each domain that has it, in name order."""
    qualified_names = [
        f"treeward.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(treeward.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in sorted(qualified_names) if find_spec(name)]
