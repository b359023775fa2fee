"""No response, event or page shows a reporter to other users, or anyone's e-mail address."""

import json

import pytest

from tests.support.community import POSITION, Item, create_item, flag_item, post_decision
from tests.support.events import receive_event, subscribe_to_events
from tests.support.routes import create_path_values, list_routes

# Satisfies the required query parameters of every route.
QUERY = POSITION | {"bbox": "16,48,17,49", "relation": "scanned", "section": "flagged"}
QUERY_OVERRIDES = {"/reports/nearby": {"type": "dumping"}}


@pytest.fixture
def path_values(ranger, other_ranger, moderator):
    """`ranger` owns one of everything, and the report is verified and flagged."""
    values = create_path_values(ranger, other_ranger)
    report = Item("report", {"id": values["report_id"]})
    post_decision(moderator, report, "verify").raise_for_status()
    flag_item(other_ranger, report).raise_for_status()
    return values


def read_every_route(caller, path_values):
    """Return the body of each GET route, by path."""
    responses = {
        route.path: route.call(
            caller, path_values, params=QUERY | QUERY_OVERRIDES.get(route.path, {})
        )
        for route in list_routes()
        if route.method == "GET"
    }
    assert [path for path, response in responses.items() if response.status_code == 422] == []
    return {path: response.text for path, response in responses.items()}


def find_paths_containing(bodies, *texts):
    return {path for path, body in bodies.items() if any(str(text) in body for text in texts)}


def test_email_appears_only_in_the_callers_own_profile_and_export(
    client, ranger, other_ranger, moderator, path_values
):
    accounts = [ranger, other_ranger, moderator]
    for caller in [client, *accounts]:
        bodies = read_every_route(caller, path_values)

        for account in accounts:
            expected = {"/me", "/me/export"} if account is caller else set()
            assert find_paths_containing(bodies, account.email) == expected


def test_no_response_with_a_report_names_its_author(
    client, other_ranger, moderator, create_user, path_values
):
    reporter = create_user(display_name="Secret reporter")
    report = create_item(reporter, "report")
    post_decision(moderator, report, "verify").raise_for_status()
    report_values = path_values | {"report_id": report.id, "request_id": report.id}

    for caller in (client, other_ranger):
        bodies = read_every_route(caller, report_values)

        paths_with_report = find_paths_containing(bodies, report.id)
        assert "/r/{report_id}" in paths_with_report
        assert not paths_with_report & find_paths_containing(bodies, reporter.id, "Secret reporter")


def test_report_events_do_not_name_the_author(other_ranger, moderator, create_user):
    reporter = create_user(display_name="Secret reporter")

    with subscribe_to_events(other_ranger) as socket:
        post_decision(moderator, create_item(reporter, "report"), "reject")
        event_types = ("pinChanged", "pinRemoved", "balanceChanged")
        events = [receive_event(socket, *event_types) for _ in range(2)]

    assert [event["type"] for event in events] == ["pinChanged", "pinRemoved"]
    for identifier in (str(reporter.id), reporter.email, "Secret reporter"):
        assert identifier not in json.dumps(events)
