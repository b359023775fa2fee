from sqlalchemy import Text, cast, literal_column, select

from tests.support.community import create_item
from tests.support.media import upload_photo
from tests.support.trees import create_tree
from treeward.config import get_settings
from treeward.database import Base


def list_tables_that_mention(session, value):
    return {
        name
        for name, table in Base.metadata.tables.items()
        if session.scalar(
            select(1)
            .select_from(table)
            .where(cast(literal_column(name), Text).contains(value))
            .limit(1)
        )
    }


def test_no_row_mentions_the_id_or_email_afterwards(client, resident, session):
    client.post("/auth/code", json={"email": resident.email})
    assert {"eit_ledger", "posts", "game_runs"} < list_tables_that_mention(
        session, str(resident.id)
    )

    resident.delete("/me").raise_for_status()

    assert list_tables_that_mention(session, str(resident.id)) == set()
    assert list_tables_that_mention(session, resident.email) == set()


def test_old_token_gets_401(ranger):
    ranger.delete("/me")

    assert ranger.get("/me").status_code == 401


def test_files_of_posts_stories_and_unattached_uploads_are_deleted(ranger, other_ranger):
    tree = create_tree(other_ranger)
    create_item(ranger, "post", photoKey=upload_photo(ranger))
    create_item(ranger, "story", treeId=tree["id"])
    upload_photo(ranger)

    ranger.delete("/me")

    stored_keys = {path.name[:32] for path in get_settings().media_directory.glob("*/*")}
    assert stored_keys == {tree["photoKey"]}


def test_trees_reports_and_plantings_keep_their_content(ranger, moderator):
    paths = [
        create_item(ranger, "tree").path,
        create_item(ranger, "report").path,
        create_item(ranger, "planting").path,
    ]

    ranger.delete("/me")

    photo_keys = [moderator.get(path).json()["photoKey"] for path in paths]
    assert [moderator.get(f"/media/{key}").status_code for key in photo_keys] == [200] * 3


def test_guardianship_is_released_on_the_map(ranger, other_ranger):
    ranger.put(f"/trees/{create_tree(other_ranger)['id']}/guardian").raise_for_status()

    ranger.delete("/me")

    (pin,) = other_ranger.get("/map?bbox=-180,-90,180,90").json()["pins"]
    assert pin["mission"] == "needsGuardian"
