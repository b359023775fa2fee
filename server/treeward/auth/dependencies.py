from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from treeward.auth.sessions import authenticate_token
from treeward.dependencies import DatabaseSession
from treeward.errors import ForbiddenError, UnauthorisedError
from treeward.users.models import User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: Credentials) -> str:
    if credentials is None:
        raise UnauthorisedError("UNAUTHORISED", "The Authorization header has no bearer token.")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_user(token: BearerToken, session: DatabaseSession) -> User:
    return authenticate_token(session, token)


def get_optional_user(credentials: Credentials, session: DatabaseSession) -> User | None:
    return authenticate_token(session, credentials.credentials) if credentials else None


CurrentUser = Annotated[User, Depends(get_current_user)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_current_moderator(user: CurrentUser) -> User:
    if not user.is_moderator:
        raise ForbiddenError("MODERATOR_REQUIRED", "This route requires the moderator role.")
    return user


CurrentModerator = Annotated[User, Depends(get_current_moderator)]
