from treeward.atlas.service import get_unlocked_kind_ids, unlock_kinds


def get_unlock_times(account):
    kinds = account.get("/atlas").json()["kinds"]
    return {kind["id"]: kind["firstAt"] for kind in kinds if kind["firstAt"]}


def test_new_atlas_has_40_locked_kinds(ranger):
    kinds = ranger.get("/atlas").json()["kinds"]

    assert [kind["firstAt"] for kind in kinds] == [None] * 40


def test_atlas_requires_sign_in(client):
    assert client.get("/atlas").status_code == 401


def test_atlas_shows_only_the_callers_kinds(ranger, other_ranger, session):
    unlock_kinds(session, ranger.id, [3, 40])
    unlock_kinds(session, other_ranger.id, [7])

    assert set(get_unlock_times(ranger)) == {3, 40}


def test_unlock_kinds_returns_only_new_kinds_in_the_given_order(ranger, session):
    unlock_kinds(session, ranger.id, [5])

    assert unlock_kinds(session, ranger.id, [9, 5, 2]) == [9, 2]
    assert get_unlocked_kind_ids(session, ranger.id) == {2, 5, 9}


def test_unlock_kinds_accepts_an_empty_list(ranger, session):
    assert unlock_kinds(session, ranger.id, []) == []


def test_repeated_sort_keeps_the_first_time(ranger, session):
    unlock_kinds(session, ranger.id, [5])
    first_times = get_unlock_times(ranger)

    unlock_kinds(session, ranger.id, [5])

    assert get_unlock_times(ranger) == first_times
