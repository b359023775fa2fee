from uuid import UUID

from sqlalchemy.orm import Session

from treeward.errors import InvalidInputError
from treeward.items.service import delete_item, find_earlier_upload
from treeward.map.models import Mission, PinType
from treeward.map.pins import put_pin, remove_pin
from treeward.map.schemas import Pin
from treeward.media.models import MediaKind
from treeward.media.service import attach_media
from treeward.plantings.models import Planting
from treeward.plantings.schemas import PlantingDetail, PlantingUpload
from treeward.rewards.models import Activity
from treeward.rewards.service import find_award, grant_award, reverse_award
from treeward.species.catalogue import get_species_or_raise
from treeward.users.models import User


def store_planting(
    session: Session, user: User, planting_id: UUID, upload: PlantingUpload
) -> Planting:
    """Idempotent: a repeat of `planting_id` returns the stored planting and changes nothing."""
    if stored_planting := find_earlier_upload(session, Planting, planting_id, user):
        return stored_planting
    # `date()` keeps the device's UTC offset, so the comparison is in the user's calendar.
    if upload.planted_on > upload.captured_at.date():
        raise InvalidInputError("PLANTED_IN_FUTURE", "plantedOn is after the date of capturedAt.")
    if upload.species_taxon_id is not None:
        get_species_or_raise(upload.species_taxon_id)
    photo = attach_media(session, user, upload.photo_key, MediaKind.PHOTO)
    planting = Planting(id=planting_id, author=user, **upload.model_dump(by_alias=False))
    session.add(planting)
    session.flush()
    publish_planting(session, planting)
    grant_award(session, user.id, Activity.PLANT, planting.id, photo=photo)
    return planting


def publish_planting(session: Session, planting: Planting) -> None:
    """Update the pin. Call it after every change to the visibility."""
    if planting.is_hidden:
        remove_pin(session, PinType.PLANTING, planting.id)
        return
    pin = Pin(
        id=planting.id,
        type=PinType.PLANTING,
        lat=planting.lat,
        lng=planting.lng,
        species_taxon_id=planting.species_taxon_id,
        mission=Mission.NEWLY_PLANTED,
    )
    put_pin(session, pin)


def remove_planting(session: Session, planting: Planting) -> None:
    remove_pin(session, PinType.PLANTING, planting.id)
    delete_item(session, planting)
    reverse_award(session, planting.created_by, Activity.PLANT, planting.id)


def build_planting_detail(session: Session, planting: Planting, viewer: User) -> PlantingDetail:
    detail = PlantingDetail.model_validate(planting)
    detail.is_own = planting.created_by == viewer.id
    detail.award = find_award(session, viewer.id, Activity.PLANT, planting.id)
    return detail
