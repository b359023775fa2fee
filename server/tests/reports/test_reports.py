from datetime import timedelta

import pytest
import time_machine

from tests.support.community import (
    POSITION,
    create_item,
    find_pin,
    hide_item,
    post_decision,
    put_item,
)
from tests.support.errors import get_error
from tests.support.trees import DEGREES_PER_METRE
from treeward.reports.tasks import expire_resolved_reports


def list_nearby_ids(account):
    response = account.get("/reports/nearby", params=POSITION | {"type": "dumping"})
    return [entry["report"]["id"] for entry in response.json()["items"]]


def create_resolved_report(ranger, moderator):
    report = create_item(ranger, "report")
    for action in ("verify", "resolve"):
        post_decision(moderator, report, action).raise_for_status()
    return report


def test_new_report_awaits_a_check_on_the_map(ranger):
    report = create_item(ranger, "report", type="ragweed")

    pin = find_pin(ranger, report)

    assert report.body["status"] == "open"
    assert (pin["reportType"], pin["mission"]) == ("ragweed", "awaitingCheck")


def test_note_of_500_code_points_is_stored_unchanged(ranger):
    note = " שלום Ärger\n" + "🌳" * 488

    report = create_item(ranger, "report", note=note)

    assert ranger.get(report.path).json()["note"] == note


@pytest.mark.parametrize(
    "fields", [{"note": "x" * 501}, {"note": "a\0"}, {"type": "noise"}, {"lat": 0, "lng": 0}]
)
def test_invalid_report_is_refused(ranger, fields):
    assert get_error(put_item(ranger, "report", **fields)) == (422, "INVALID_REQUEST")


def test_eleventh_report_of_a_day_is_saved_without_an_award(ranger):
    reports = [create_item(ranger, "report") for _ in range(11)]

    assert reports[-1].body["award"]["outcome"] == "dailyLimit"
    assert ranger.get_balance() == 50


def test_author_and_moderator_see_the_author(ranger, moderator):
    report = create_item(ranger, "report")

    for account in (ranger, moderator):
        assert account.get(report.path).json()["author"]["id"] == str(ranger.id)


def test_nearby_lists_the_same_type_within_100_metres_nearest_first(ranger):
    def create_report_at(metres, report_type="dumping"):
        lat = POSITION["lat"] + metres * DEGREES_PER_METRE
        return create_item(ranger, "report", lat=lat, type=report_type)

    far_report, near_report = create_report_at(90), create_report_at(10)
    create_report_at(110)
    create_report_at(5, "hazard")

    assert list_nearby_ids(ranger) == [near_report.id, far_report.id]


def test_nearby_omits_resolved_rejected_and_hidden_reports(ranger, moderator, create_user):
    create_resolved_report(ranger, moderator)
    post_decision(moderator, create_item(ranger, "report"), "reject")
    hide_item(create_user, create_item(ranger, "report"))

    assert list_nearby_ids(ranger) == []


@pytest.mark.parametrize(("elapsed_days", "is_on_map"), [(29, True), (31, False)])
def test_resolved_report_stays_on_the_map_for_30_days(ranger, moderator, elapsed_days, is_on_map):
    report = create_resolved_report(ranger, moderator)

    with time_machine.travel(timedelta(days=elapsed_days)):
        expire_resolved_reports()

    assert (find_pin(ranger, report) is not None) == is_on_map
