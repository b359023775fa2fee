from dataclasses import dataclass
from functools import partialmethod
from uuid import UUID, uuid4

import httpx

from treeward.auth.sessions import create_session_token
from treeward.database import open_transaction
from treeward.users.models import User
from treeward.users.service import generate_invite_code


@dataclass
class Account:
    """A signed-in caller of the API."""

    client: httpx.Client
    id: UUID
    email: str
    invite_code: str
    token: str

    def request(self, method, path, headers=None, **options):
        all_headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=all_headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get_balance(self):
        return self.get("/me").json()["eitBalance"]


def create_account(client, **columns):
    defaults = {
        "email": f"{uuid4().hex}@example.org",
        "display_name": "Test ranger",
        "invite_code": generate_invite_code(),
    }
    with open_transaction() as session:
        user = User(**defaults | columns)
        session.add(user)
        session.flush()
        token = create_session_token(session, user)
    return Account(client, user.id, user.email, user.invite_code, token)
