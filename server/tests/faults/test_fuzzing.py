"""Schemathesis generates valid and invalid requests for every operation in openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from dev.export_openapi import OPENAPI_PATH
from tests.support.community import create_item
from tests.support.media import upload_photo

EXAMPLE_COUNT = 15

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


def insert_stored_ids(case, account, stored_items):
    """Random IDs stop at a 404, so these let generated bodies reach the code behind it."""
    for name in case.path_parameters or {}:
        if name.removesuffix("_id") in stored_items and case.method != "PUT":
            case.path_parameters[name] = stored_items[name.removesuffix("_id")].id
    if isinstance(case.body, dict) and "photoKey" in case.body:
        case.body["photoKey"] = upload_photo(account)
    if isinstance(case.body, dict) and "treeId" in case.body:
        case.body["treeId"] = stored_items["tree"].id


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_cause_no_server_error(operation, moderator, server_url):
    stored_items = {
        item_type: create_item(moderator, item_type)
        for item_type in ("tree", "report", "planting", "post", "story")
        if item_type == "tree" or item_type in operation.path
    }

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def check_case(case):
        insert_stored_ids(case, moderator, stored_items)
        response = case.call(
            base_url=server_url, headers={"Authorization": f"Bearer {moderator.token}"}
        )

        assert response.status_code < 500, response.text

    check_case()
