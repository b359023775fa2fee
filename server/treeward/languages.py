"""The languages of mail and of the pages that the server renders."""

from typing import Annotated, Literal

from fastapi import Depends, Header

Language = Literal["en", "de"]


async def get_request_language(accept_language: Annotated[str, Header()] = "en") -> Language:
    return "de" if accept_language.lower().startswith("de") else "en"


RequestLanguage = Annotated[Language, Depends(get_request_language)]
