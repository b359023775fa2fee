"""The languages of mail, rendered pages, lessons and species names."""

from typing import Annotated, Literal

from fastapi import Depends, Header

from treeward.schemas import ApiModel

Language = Literal["en", "de"]


class LocalisedText(ApiModel):
    en: str
    de: str


async def get_request_language(accept_language: Annotated[str, Header()] = "en") -> Language:
    return "de" if accept_language.lower().startswith("de") else "en"


RequestLanguage = Annotated[Language, Depends(get_request_language)]
