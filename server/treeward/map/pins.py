"""The calls through which other domains put their items on the map."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from treeward.events.publisher import publish_local_event
from treeward.events.schemas import PinChangedEvent, PinRemovedEvent
from treeward.map.models import MapPin, PinType
from treeward.map.schemas import Pin


def put_pin(session: Session, pin: Pin) -> None:
    values = pin.model_dump(by_alias=False)
    session.execute(
        insert(MapPin)
        .values(values)
        .on_conflict_do_update(index_elements=[MapPin.id, MapPin.type], set_=values)
    )
    publish_local_event(session, pin.lat, pin.lng, PinChangedEvent(pin=pin))


def remove_pin(session: Session, pin_type: PinType, pin_id: UUID) -> None:
    position = session.execute(
        delete(MapPin)
        .where(MapPin.id == pin_id, MapPin.type == pin_type)
        .returning(MapPin.lat, MapPin.lng)
    ).one_or_none()
    if position is not None:
        event = PinRemovedEvent(id=pin_id, pin_type=pin_type)
        publish_local_event(session, position.lat, position.lng, event)
