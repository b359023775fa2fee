"""A new route fails here until it needs a token or is declared public."""

from collections import defaultdict
from uuid import uuid4

from tests.support.community import build_upload
from tests.support.routes import create_path_values, list_routes
from tests.support.trees import MAPLE, build_tree_upload

PUBLIC_ROUTES = {
    "GET /health",
    "HEAD /health",
    "GET /openapi.json",
    "POST /auth/code",
    "POST /auth/verify",
    "GET /species",
    "GET /media/{key}",
    "GET /media/{key}/thumbnail",
    "GET /challenges/{challenge_id}",
    "POST /challenges/{challenge_id}/guest-runs",
    "PUT /games/guest-runs/{run_id}/result",
    "GET /open311/v2/services.{response_format}",
    "GET /open311/v2/requests.{response_format}",
    "GET /open311/v2/requests/{request_id}.{response_format}",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /t/{tree_id}",
    "GET /r/{report_id}",
    "GET /p/{planting_id}",
    "GET /n/{post_id}",
    "GET /c/{challenge_id}",
    "GET /i/{invite_code}",
}

# What a ranger gets from each route that takes the ID of something that another user owns.
OTHER_USER_STATUS_CODES = {
    "GET /trees/{tree_id}": 200,
    "PUT /trees/{tree_id}": 409,
    "DELETE /trees/{tree_id}": 403,
    "PUT /trees/{tree_id}/species": 403,
    "PUT /trees/{tree_id}/guardian": 409,
    "DELETE /trees/{tree_id}/guardian": 403,
    "PUT /trees/{tree_id}/card": 200,
    "GET /trees/{tree_id}/stories": 200,
    "GET /reports/{report_id}": 200,
    "PUT /reports/{report_id}": 409,
    "DELETE /reports/{report_id}": 403,
    "GET /plantings/{planting_id}": 200,
    "PUT /plantings/{planting_id}": 409,
    "DELETE /plantings/{planting_id}": 403,
    "GET /posts/{post_id}": 200,
    "PUT /posts/{post_id}": 409,
    "DELETE /posts/{post_id}": 403,
    "PUT /stories/{story_id}": 409,
    "DELETE /stories/{story_id}": 403,
    "GET /cards/{card_id}": 404,
    "DELETE /cards/{card_id}": 404,
    "PUT /games/runs/{run_id}/result": 404,
    "PUT /games/runs/{run_id}/challenge": 404,
    "POST /challenges/{challenge_id}/runs": 201,
    # These change only the caller's own relation to that user.
    "PUT /blocks/{user_id}": 204,
    "DELETE /blocks/{user_id}": 204,
    "DELETE /friends/{friend_id}": 204,
}


def collect_status_codes(caller, routes):
    path_values = defaultdict(uuid4)
    return {str(route): route.call(caller, path_values).status_code for route in routes}


def test_only_the_public_routes_answer_an_anonymous_caller(client):
    status_codes = collect_status_codes(client, list_routes())

    assert {route for route, code in status_codes.items() if code != 401} == PUBLIC_ROUTES


def test_every_moderation_route_refuses_a_ranger(ranger):
    routes = [route for route in list_routes() if route.path.startswith("/moderation")]

    assert set(collect_status_codes(ranger, routes).values()) == {403}


def test_no_route_lets_a_user_change_what_another_user_owns(ranger, other_ranger, create_user):
    path_values = create_path_values(ranger, create_user())
    bodies = {
        "PUT /trees/{tree_id}": build_tree_upload(other_ranger),
        "PUT /trees/{tree_id}/species": {"speciesTaxonId": MAPLE},
        "PUT /reports/{report_id}": build_upload(other_ranger, "report"),
        "PUT /plantings/{planting_id}": build_upload(other_ranger, "planting"),
        "PUT /posts/{post_id}": build_upload(other_ranger, "post"),
        "PUT /stories/{story_id}": build_upload(other_ranger, "story"),
        "PUT /games/runs/{run_id}/result": {"play": {"game": "leaf", "answers": []}},
    }
    routes = [r for r in list_routes() if "_id}" in r.path and str(r) not in PUBLIC_ROUTES]
    owned_data = ranger.get("/me/export").json()

    status_codes = {
        str(route): route.call(other_ranger, path_values, json=bodies.get(str(route))).status_code
        for route in routes
    }

    assert status_codes == OTHER_USER_STATUS_CODES
    assert ranger.get("/me/export").json() | {"exportedAt": None} == owned_data | {
        "exportedAt": None
    }
