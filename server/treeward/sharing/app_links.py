"""The files with which iOS and Android verify that the app may open this origin's links."""

from fastapi import APIRouter

from treeward.config import get_settings
from treeward.errors import NotFoundError

# Must equal `android.package` in app.config.ts.
ANDROID_PACKAGE_NAME = "app.treeward.mobile"
LINK_PATH_PATTERNS = ["/t/*", "/r/*", "/p/*", "/n/*", "/c/*", "/i/*"]

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_universal_links() -> dict[str, object]:
    app_id = get_settings().ios_app_id
    if app_id is None:
        raise NotFoundError("NOT_CONFIGURED", "IOS_APP_ID is not set.")
    components = [{"/": pattern} for pattern in LINK_PATH_PATTERNS]
    return {"applinks": {"details": [{"appIDs": [app_id], "components": components}]}}


@router.get("/assetlinks.json")
async def get_app_links() -> list[dict[str, object]]:
    fingerprints = get_settings().android_certificate_sha256
    if fingerprints is None:
        raise NotFoundError("NOT_CONFIGURED", "ANDROID_CERTIFICATE_SHA256 is not set.")
    target = {
        "namespace": "android_app",
        "package_name": ANDROID_PACKAGE_NAME,
        "sha256_cert_fingerprints": [entry.strip().upper() for entry in fingerprints.split(",")],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
