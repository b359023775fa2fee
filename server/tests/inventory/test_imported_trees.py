import pytest

from tests.support.events import receive_event, subscribe_to_events
from tests.support.trees import MAPLE, OAK

HEADER = "id,lat,lng,species\n"
OAK_CSV = f"{HEADER}1,48.2,16.37,Quercus robur\n"
MOVED_MAPLE_CSV = f"{HEADER}1,48.3,16.37,Acer platanoides\n"


def list_pins(account, species=""):
    return account.get("/map", params={"bbox": "-180,-90,180,90", "species": species}).json()[
        "pins"
    ]


@pytest.fixture
def tree_path(import_file, ranger):
    import_file(OAK_CSV)
    return f"/trees/{list_pins(ranger)[0]['id']}"


def test_imported_tree_is_on_the_map_and_needs_a_photo(tree_path, ranger):
    assert [(pin["speciesTaxonId"], pin["mission"]) for pin in list_pins(ranger)] == [
        (OAK, "needsPhoto")
    ]


def test_imported_tree_credits_its_source(tree_path, ranger):
    assert ranger.get(tree_path).json()["sourceName"] == "Town"


def test_open_maps_are_told_to_reload(import_file, ranger):
    with subscribe_to_events(ranger) as socket:
        import_file(OAK_CSV)

        assert receive_event(socket, "mapChanged") == {"type": "mapChanged"}


def test_dry_run_counts_and_writes_nothing(import_file, list_trees):
    assert "1 new" in import_file(OAK_CSV, "--dry-run").output
    assert list_trees() == []


def test_repeated_import_changes_nothing(tree_path, import_file, list_trees):
    assert "0 new, 0 updated, 1 unchanged" in import_file(OAK_CSV).output
    assert len(list_trees()) == 1


def test_second_import_updates_the_pin_and_keeps_the_guardian(tree_path, import_file, ranger):
    ranger.put(f"{tree_path}/guardian").raise_for_status()

    import_file(MOVED_MAPLE_CSV)

    assert [(pin["lat"], pin["isGuarded"]) for pin in list_pins(ranger, MAPLE)] == [(48.3, True)]
    assert list_pins(ranger, OAK) == []


def test_second_import_does_not_restore_a_removed_tree(tree_path, import_file, ranger, moderator):
    reference = {"itemType": "tree", "itemId": tree_path.removeprefix("/trees/")}
    ranger.post("/flags", json=reference | {"reason": "notThere"})
    moderator.post(
        "/moderation/decisions", json=reference | {"action": "remove"}
    ).raise_for_status()

    import_file(MOVED_MAPLE_CSV)

    assert list_pins(ranger) == []


def test_row_without_species_keeps_the_stored_species(tree_path, import_file, ranger):
    import_file(f"{HEADER}1,48.3,16.37,\n")

    assert ranger.get(tree_path).json()["speciesTaxonId"] == OAK


def test_same_id_in_another_source_is_another_tree(tree_path, import_file, list_trees):
    import_file(OAK_CSV, source_name="Other town")

    assert len(list_trees()) == 2


def test_import_flags_no_duplicates(tree_path, import_file, ranger):
    import_file(OAK_CSV, source_name="Other town")

    assert {ranger.get(f"/trees/{pin['id']}").json()["status"] for pin in list_pins(ranger)} == {
        "active"
    }


def test_original_name_is_kept_only_when_it_names_a_genus(import_file, list_trees):
    import_file("id,lat,lng,species,original_name\n1,48,16,,Tilia spec.\n2,48,16,,To be planted\n")

    assert [tree[3] for tree in list_trees()] == ["Tilia spec.", None]
