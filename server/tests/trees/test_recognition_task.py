from datetime import timedelta
from types import SimpleNamespace

import pytest
import time_machine

from tests.support.events import receive_event, subscribe_to_events
from tests.support.trees import MAPLE, OAK, create_tree
from treeward.jobs import celery_app
from treeward.media.storage import delete_media_files
from treeward.trees.scans import RECOGNISE_TREE_TASK
from treeward.trees.tasks import recognise_tree, requeue_overdue_recognitions


@pytest.fixture
def sent_tasks(monkeypatch):
    tasks = []
    monkeypatch.setattr(celery_app, "send_task", lambda *task: tasks.append(task))
    return tasks


@pytest.fixture
def suggestions(monkeypatch):
    """What the recogniser returns. tests/recognition covers the recogniser itself."""
    entries = [{"taxonId": OAK, "confidence": 0.7}, {"taxonId": MAPLE, "confidence": 0.2}]
    recognition = SimpleNamespace(suggestions=entries)
    monkeypatch.setattr("treeward.trees.tasks.recognise_species", lambda *_arguments: recognition)
    return entries


@pytest.fixture
def pending_tree(ranger, sent_tasks):
    return create_tree(ranger, speciesTaxonId=None)


def recognise_and_get_tree(account, tree):
    recognise_tree(tree["id"])
    return account.get(f"/trees/{tree['id']}").json()


def test_scan_without_species_is_pending_and_enqueued(pending_tree, sent_tasks):
    assert pending_tree["status"] == pending_tree["speciesState"] == "pending"
    assert sent_tasks == [(RECOGNISE_TREE_TASK, (pending_tree["id"],))]


def test_first_suggestion_is_applied_as_suggested(ranger, pending_tree, suggestions):
    tree = recognise_and_get_tree(ranger, pending_tree)

    assert (tree["status"], tree["speciesState"]) == ("active", "suggested")
    assert (tree["speciesTaxonId"], tree["confidence"]) == (OAK, 0.7)
    assert tree["suggestions"] == suggestions


def test_tree_without_suggestions_becomes_unknown(ranger, pending_tree, suggestions):
    suggestions.clear()

    assert recognise_and_get_tree(ranger, pending_tree)["speciesState"] == "unknown"


def test_tree_whose_photo_is_lost_becomes_unknown(ranger, pending_tree):
    delete_media_files(pending_tree["photoKey"])

    assert recognise_and_get_tree(ranger, pending_tree)["speciesState"] == "unknown"


def test_recognition_keeps_a_species_that_the_creator_set(ranger, pending_tree, suggestions):
    ranger.put(f"/trees/{pending_tree['id']}/species", json={"speciesTaxonId": MAPLE})

    assert recognise_and_get_tree(ranger, pending_tree)["speciesTaxonId"] == MAPLE


def test_recognition_runs_the_duplicate_check(ranger, pending_tree, suggestions):
    create_tree(ranger, lat=pending_tree["lat"])

    assert recognise_and_get_tree(ranger, pending_tree)["isPossibleDuplicate"] is True


def test_creator_is_told_of_the_recognition(ranger, pending_tree, suggestions):
    with subscribe_to_events(ranger) as socket:
        recognise_tree(pending_tree["id"])

        assert receive_event(socket, "speciesRecognised")["treeId"] == pending_tree["id"]


def test_overdue_recognition_is_enqueued_again(pending_tree, sent_tasks):
    sent_tasks.clear()

    with time_machine.travel(timedelta(minutes=2)):
        requeue_overdue_recognitions()

    assert sent_tasks == [(RECOGNISE_TREE_TASK, (pending_tree["id"],))]
