from datetime import timedelta
from xml.etree import ElementTree

import pytest
import time_machine

from tests.support.community import create_item


@pytest.fixture
def create_decided_report(ranger, moderator):
    def create(*actions, **fields):
        report_id = create_item(ranger, "report", **fields).id
        for action in actions:
            decision = {"itemType": "report", "itemId": report_id, "action": action}
            moderator.post("/moderation/decisions", json=decision).raise_for_status()
        return report_id

    return create


def list_request_ids(client, **parameters):
    requests = client.get("/open311/v2/requests.json", params=parameters).json()
    return [request["service_request_id"] for request in requests]


def test_services_are_the_report_types(client):
    services = client.get("/open311/v2/services.json").json()

    assert [service["service_code"] for service in services] == ["dumping", "hazard", "ragweed"]


def test_only_verified_and_resolved_reports_are_listed(client, create_decided_report):
    create_decided_report()
    create_decided_report("reject")
    verified_id = create_decided_report("verify")
    resolved_id = create_decided_report("verify", "resolve")

    assert list_request_ids(client) == [resolved_id, verified_id]


def test_resolved_report_is_a_closed_request(client, create_decided_report):
    create_decided_report("verify")
    resolved_id = create_decided_report("verify", "resolve")

    assert list_request_ids(client, status="closed") == [resolved_id]


def test_service_code_takes_a_comma_separated_list(client, create_decided_report):
    ids = [create_decided_report("verify", type=name) for name in ("dumping", "hazard", "ragweed")]

    assert list_request_ids(client, service_code="dumping,ragweed") == [ids[2], ids[0]]


def test_default_span_is_90_days(client, create_decided_report):
    report_id = create_decided_report("verify")

    with time_machine.travel(timedelta(days=91)):
        assert list_request_ids(client) == []
        assert list_request_ids(client, start_date="2020-01-01T00:00:00Z") == [report_id]


def test_pages_continue_the_list(client, create_decided_report):
    ids = [create_decided_report("verify") for _ in range(3)]

    assert list_request_ids(client, page=2, page_size=2) == [ids[0]]


def test_unverified_report_cannot_be_fetched_by_id(client, create_decided_report):
    assert client.get(f"/open311/v2/requests/{create_decided_report()}.json").status_code == 404


def test_request_does_not_name_the_reporter(client, ranger, create_decided_report):
    response = client.get(f"/open311/v2/requests/{create_decided_report('verify')}.json")

    assert len(response.json()) == 1
    assert str(ranger.id) not in response.text


def test_note_stays_text_in_xml(client, create_decided_report):
    create_decided_report("verify", note="</description><x>&\x07ü")

    root = ElementTree.fromstring(client.get("/open311/v2/requests.xml").content)

    assert root.findtext("request/description") == "</description><x>&ü"
