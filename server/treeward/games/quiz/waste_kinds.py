"""The waste kinds and their bins. The app holds each kind's picture, name and tip."""

from dataclasses import dataclass
from typing import Literal

WasteBin = Literal["paper", "glass", "plasticMetal", "organic", "hazardous", "residual"]

WasteKindSlug = Literal[
    "newspaper",
    "cardboard-box",
    "envelope",
    "writing-paper",
    "egg-carton",
    "toilet-roll-tube",
    "paper-bag",
    "jam-jar",
    "glass-bottle",
    "pickle-jar",
    "perfume-bottle",
    "oil-bottle",
    "food-tin",
    "drink-can",
    "plastic-bottle",
    "soap-bottle",
    "juice-carton",
    "yoghurt-pot",
    "plastic-bag",
    "bottle-cap",
    "banana-peel",
    "apple-core",
    "eggshell",
    "stale-bread",
    "fallen-leaves",
    "limp-carrot",
    "wilted-flower",
    "battery",
    "paint-tin",
    "energy-saving-bulb",
    "old-phone",
    "mercury-thermometer",
    "medicine",
    "toothbrush",
    "sponge",
    "plaster",
    "receipt",
    "broken-mug",
    "nappy",
    "balloon",
]


@dataclass(frozen=True)
class WasteKind:
    id: int
    """Stored in atlas entries, so it must never be reassigned."""
    slug: WasteKindSlug
    bin: WasteBin


WASTE_KINDS = (
    WasteKind(1, "newspaper", "paper"),
    WasteKind(2, "cardboard-box", "paper"),
    WasteKind(3, "envelope", "paper"),
    WasteKind(4, "writing-paper", "paper"),
    WasteKind(5, "egg-carton", "paper"),
    WasteKind(6, "toilet-roll-tube", "paper"),
    WasteKind(7, "paper-bag", "paper"),
    WasteKind(8, "jam-jar", "glass"),
    WasteKind(9, "glass-bottle", "glass"),
    WasteKind(10, "pickle-jar", "glass"),
    WasteKind(11, "perfume-bottle", "glass"),
    WasteKind(12, "oil-bottle", "glass"),
    WasteKind(13, "food-tin", "plasticMetal"),
    WasteKind(14, "drink-can", "plasticMetal"),
    WasteKind(15, "plastic-bottle", "plasticMetal"),
    WasteKind(16, "soap-bottle", "plasticMetal"),
    WasteKind(17, "juice-carton", "plasticMetal"),
    WasteKind(18, "yoghurt-pot", "plasticMetal"),
    WasteKind(19, "plastic-bag", "plasticMetal"),
    WasteKind(20, "bottle-cap", "plasticMetal"),
    WasteKind(21, "banana-peel", "organic"),
    WasteKind(22, "apple-core", "organic"),
    WasteKind(23, "eggshell", "organic"),
    WasteKind(24, "stale-bread", "organic"),
    WasteKind(25, "fallen-leaves", "organic"),
    WasteKind(26, "limp-carrot", "organic"),
    WasteKind(27, "wilted-flower", "organic"),
    WasteKind(28, "battery", "hazardous"),
    WasteKind(29, "paint-tin", "hazardous"),
    WasteKind(30, "energy-saving-bulb", "hazardous"),
    WasteKind(31, "old-phone", "hazardous"),
    WasteKind(32, "mercury-thermometer", "hazardous"),
    WasteKind(33, "medicine", "hazardous"),
    WasteKind(34, "toothbrush", "residual"),
    WasteKind(35, "sponge", "residual"),
    WasteKind(36, "plaster", "residual"),
    WasteKind(37, "receipt", "residual"),
    WasteKind(38, "broken-mug", "residual"),
    WasteKind(39, "nappy", "residual"),
    WasteKind(40, "balloon", "residual"),
)

WASTE_KINDS_BY_ID = {kind.id: kind for kind in WASTE_KINDS}
