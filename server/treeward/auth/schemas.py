from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from treeward.schemas import ApiModel, remove_whitespace


def refuse_encoded_word(email: str) -> str:
    if "=?" in email:
        raise ValueError("email must not contain '=?', which a mail header decodes (RFC 2047)")
    return email


Email = Annotated[EmailStr, AfterValidator(str.lower), AfterValidator(refuse_encoded_word)]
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
