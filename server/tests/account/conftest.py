import pytest
from sqlalchemy import select

from dev.seed.main import seed_town
from dev.seed.people import RANGER_NAME, get_sample_email
from tests.support.accounts import Account
from treeward.auth.sessions import create_session_token
from treeward.database import open_transaction
from treeward.users.models import User


@pytest.fixture
def resident(client, monkeypatch):
    """The sample town's ranger, who has used every feature."""
    monkeypatch.setattr("dev.seed.trees.TOWN_RADIUS_METRES", 260)
    with open_transaction() as session:
        seed_town(session)
        user = session.scalars(select(User).filter_by(email=get_sample_email(RANGER_NAME))).one()
        token = create_session_token(session, user)
    return Account(client, user.id, user.email, user.invite_code, token)
