from treeward.account.export import EXPORT_SECTIONS
from treeward.database import Base

# These columns record what another user did, so they are that user's data.
OTHER_USERS_COLUMNS = {
    "users.invited_by",
    "friendships.friend_id",
    "friend_removals.removed_user_id",
    "blocks.blocked_user_id",
}


def test_every_column_that_references_a_user_is_exported():
    referencing_columns = {
        str(foreign_key.parent)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "users"
    }
    exported_columns = {f"{column.table.name}.{column.name}" for column in EXPORT_SECTIONS.values()}

    assert referencing_columns - exported_columns == OTHER_USERS_COLUMNS


def test_exported_ledger_sums_to_the_exported_balance(resident):
    export = resident.get("/me/export").json()

    assert sum(entry["amount"] for entry in export["ledger"]) == export["profile"]["eitBalance"] > 0


def test_export_holds_only_the_users_own_email(resident):
    assert resident.get("/me/export").text.count("@example.org") == 1
