from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from treeward.schemas import ApiModel, remove_whitespace

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Code = Annotated[
    str,
    StringConstraints(max_length=32, pattern=r"^\s*([0-9]\s*){6}$"),
    AfterValidator(remove_whitespace),
]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Code


class SessionToken(ApiModel):
    token: str
