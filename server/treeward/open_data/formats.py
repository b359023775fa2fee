"""The two response formats of Open311."""

import json
import re
from enum import StrEnum
from typing import Any
from xml.etree import ElementTree

from fastapi import Response

# XML 1.0 cannot represent these characters, even escaped.
XML_FORBIDDEN_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


class ResponseFormat(StrEnum):
    JSON = "json"
    XML = "xml"


def render_xml(list_tag: str, item_tag: str, items: list[dict[str, Any]]) -> bytes:
    root = ElementTree.Element(list_tag)
    for item in items:
        item_element = ElementTree.SubElement(root, item_tag)
        for name, value in item.items():
            element = ElementTree.SubElement(item_element, name)
            if isinstance(value, str):
                element.text = XML_FORBIDDEN_CHARACTERS.sub("", value)
            elif value is not None:
                element.text = json.dumps(value)
    content: bytes = ElementTree.tostring(root, encoding="utf-8", xml_declaration=True)
    return content


def create_list_response(
    response_format: ResponseFormat, list_tag: str, item_tag: str, items_json: str
) -> Response:
    if response_format is ResponseFormat.XML:
        return Response(
            render_xml(list_tag, item_tag, json.loads(items_json)), media_type="text/xml"
        )
    return Response(items_json, media_type="application/json; charset=utf-8")
