"""The messages of `WS /events`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from treeward.map.bounds import Bounds
from treeward.map.models import PinType
from treeward.map.schemas import Pin
from treeward.rewards.models import Reason
from treeward.schemas import ApiModel


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    token: str


class SubscribeMessage(ApiModel):
    type: Literal["subscribe"]
    bbox: Bounds


class ReadyEvent(ApiModel):
    type: Literal["ready"] = "ready"


class SubscribedEvent(ApiModel):
    type: Literal["subscribed"] = "subscribed"


class PinChangedEvent(ApiModel):
    type: Literal["pinChanged"] = "pinChanged"
    pin: Pin


class PinRemovedEvent(ApiModel):
    type: Literal["pinRemoved"] = "pinRemoved"
    id: UUID
    pin_type: PinType


class MapChangedEvent(ApiModel):
    """Pins changed in bulk, or events were lost: the client must fetch the map again."""

    type: Literal["mapChanged"] = "mapChanged"


class SpeciesRecognisedEvent(ApiModel):
    type: Literal["speciesRecognised"] = "speciesRecognised"
    tree_id: UUID


class BalanceChangedEvent(ApiModel):
    type: Literal["balanceChanged"] = "balanceChanged"
    eit_balance: int
    amount: int
    base_amount: int
    boost_pct: int
    reason: Reason
    ref_id: str


class VotesChangedEvent(ApiModel):
    type: Literal["votesChanged"] = "votesChanged"
    tree_id: UUID
    vote_count: int


ServerEvent = (
    ReadyEvent
    | SubscribedEvent
    | PinChangedEvent
    | PinRemovedEvent
    | MapChangedEvent
    | SpeciesRecognisedEvent
    | BalanceChangedEvent
    | VotesChangedEvent
)


class EventProtocol(ApiModel):
    """Puts the WebSocket messages in the OpenAPI file, which has no form for a socket route."""

    client_message: Annotated[AuthenticateMessage | SubscribeMessage, Field(discriminator="type")]
    server_event: Annotated[ServerEvent, Field(discriminator="type")]


class Envelope(ApiModel):
    """A serialised event on its way through Redis. With no audience field, it is for everyone."""

    event_json: str
    user_id: UUID | None = None
    position: tuple[float, float] | None = None
