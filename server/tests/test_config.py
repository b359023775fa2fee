import pytest

from treeward.config import Settings, load_settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "short"),
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "mysql://localhost/treeward"),
        ("PUBLIC_URL", "trees.example.org"),
        ("SMTP_FROM", "Treeward"),
    ],
)
def test_invalid_variable_stops_the_start_and_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: "):
        load_settings(Settings)


def test_postgres_scheme_is_accepted(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://ranger@localhost/treeward")

    assert load_settings(Settings).database_url == "postgresql://ranger@localhost/treeward"
