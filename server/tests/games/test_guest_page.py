from tests.support.errors import get_error
from treeward.config import get_settings


def test_guest_game_that_was_not_built_gives_404(client, monkeypatch, tmp_path):
    monkeypatch.setattr(get_settings(), "guest_game_directory", tmp_path / "missing")

    assert get_error(client.get("/play/")) == (404, "NOT_CONFIGURED")
