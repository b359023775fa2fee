import pytest

from tests.support.errors import get_error
from treeward.config import get_settings

UNIVERSAL_LINKS_PATH = "/.well-known/apple-app-site-association"
APP_LINKS_PATH = "/.well-known/assetlinks.json"


def test_universal_links_file_claims_only_the_link_paths(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "ios_app_id", "ABCDE12345.org.example.app")

    [details] = client.get(UNIVERSAL_LINKS_PATH).json()["applinks"]["details"]

    assert details["appIDs"] == ["ABCDE12345.org.example.app"]
    assert details["components"] == [{"/": f"/{prefix}/*"} for prefix in "trpnci"]


def test_app_links_file_lists_each_certificate(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "android_certificate_sha256", "aa:bb, CC:DD")

    [statement] = client.get(APP_LINKS_PATH).json()

    assert statement["relation"] == ["delegate_permission/common.handle_all_urls"]
    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB", "CC:DD"]


@pytest.mark.parametrize("path", [UNIVERSAL_LINKS_PATH, APP_LINKS_PATH])
def test_file_is_absent_until_it_is_configured(client, path):
    assert get_error(client.get(path)) == (404, "NOT_CONFIGURED")
