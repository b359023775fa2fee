"""Enumerates the application's routes, so that a test cannot miss a new one."""

from dataclasses import dataclass

from fastapi.routing import iter_route_contexts

from tests.games.runs import play_game, start_run
from tests.support.community import create_item
from tests.support.rewards import befriend


@dataclass(frozen=True)
class Route:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    def call(self, caller, path_values, **options):
        return caller.request(self.method, self.path.format_map(path_values), **options)


def list_routes():
    """The HTTP routes. The events tests cover the WebSocket's own authentication."""
    from treeward.main import app

    return [
        Route(method, context.path_format)
        for context in iter_route_contexts(app.routes)
        for method in context.methods or []
    ]


def create_path_values(owner, owners_friend):
    """Create one of everything for `owner`, and return a value for every path parameter."""
    tree = create_item(owner, "tree")
    report = create_item(owner, "report")
    owner.put(f"{tree.path}/guardian").raise_for_status()
    owner.post("/votes", json={"treeId": tree.id}).raise_for_status()
    befriend(owner, owners_friend).raise_for_status()
    challenge = owner.put(f"/games/runs/{play_game(owner, 'leaf')['id']}/challenge").json()
    return {
        "tree_id": tree.id,
        "key": tree.body["photoKey"],
        "report_id": report.id,
        "request_id": report.id,
        "planting_id": create_item(owner, "planting").id,
        "post_id": create_item(owner, "post").id,
        "story_id": create_item(owner, "story", treeId=tree.id).id,
        "card_id": owner.put(f"{tree.path}/card").json()["id"],
        "run_id": start_run(owner, "leaf")["id"],
        "challenge_id": challenge["id"],
        "user_id": owner.id,
        "friend_id": owner.id,
        "invite_code": owner.invite_code,
        "game": "leaf",
        "scope": "world",
        "response_format": "json",
    }
