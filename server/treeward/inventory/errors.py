class InventoryFileError(Exception):
    """The file as a whole cannot be read, so nothing is imported."""


class RowError(Exception):
    """One row is invalid. The other rows are still imported."""

    def __init__(self, location: str, column_name: str | None, problem: str) -> None:
        column = f", column {column_name!r}" if column_name else ""
        super().__init__(f"{location}{column}: {problem}")
