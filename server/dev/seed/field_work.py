"""Reports in every state, and plantings."""

from uuid import uuid4

from sqlalchemy.orm import Session

from dev.seed.people import MODERATOR_NAME
from dev.seed.town import Town, convert_to_position, store_photo, travel_back
from treeward.clock import get_current_day, get_current_time
from treeward.items.models import ItemType
from treeward.map.models import ReportType
from treeward.moderation.decisions import apply_decision
from treeward.moderation.models import DecisionAction
from treeward.moderation.schemas import DecisionRequest
from treeward.plantings.schemas import PlantingUpload
from treeward.plantings.service import store_planting
from treeward.reports.schemas import ReportUpload
from treeward.reports.service import store_report
from treeward.species.catalogue import get_species_or_raise

# Author, type, metres east and north, age in days, the moderator's decisions, note.
REPORTS = [
    ("Noah", "dumping", (-190, -240), 12, ["verify", "resolve"], "A mattress by the bottle bank."),
    ("Mateo", "hazard", (260, -90), 9, ["reject"], "This tree looks dead to me."),
    ("Amira", "ragweed", (-150, 60), 6, ["verify"], "About twenty plants along the fence."),
    ("Jonas", "hazard", (70, 120), 3, ["verify"], "A large branch has split above the footpath."),
    ("Priya", "ragweed", (210, 250), 1.5, [], "On the bare ground behind the bus stop."),
    ("Sofia", "hazard", (-230, -40), 0.6, [], "The trunk has leaned further since the storm."),
    ("Maya", "dumping", (-48, -92), 0.1, [], "Two bags, a box and an old tyre at the park gate."),
]
# Author, species, metres east and north, age in days.
PLANTINGS = [
    ("Tomas", "quercus-robur", (-300, 230), 18),
    ("Maya", "prunus-serrulata", (52, -104), 4),
    ("Amira", "tilia-cordata", (330, 190), 2),
    ("Emre", "sorbus-aucuparia", (-120, 170), 1),
]


def seed_reports(session: Session, town: Town) -> None:
    for name, report_type, point, age_days, actions, note in REPORTS:
        user = town.users[name]
        with travel_back(age_days):
            upload = ReportUpload(
                **convert_to_position(*point).model_dump(),
                type=ReportType(report_type),
                photo_key=store_photo(session, user, f"report-{report_type}.jpg"),
                note=note,
                captured_at=get_current_time(),
            )
            report = store_report(session, user, uuid4(), upload)
            session.flush()
        for elapsed_days, action in enumerate(actions, start=1):
            request = DecisionRequest(
                item_type=ItemType.REPORT, item_id=report.id, action=DecisionAction(action)
            )
            with travel_back(age_days - elapsed_days):
                apply_decision(session, town.users[MODERATOR_NAME], request)


def seed_plantings(session: Session, town: Town) -> None:
    for name, taxon_id, point, age_days in PLANTINGS:
        user = town.users[name]
        with travel_back(age_days):
            upload = PlantingUpload(
                **convert_to_position(*point).model_dump(),
                species_name=get_species_or_raise(taxon_id).scientific_name,
                species_taxon_id=taxon_id,
                photo_key=store_photo(session, user, "planting.jpg"),
                planted_on=get_current_day(),
                captured_at=get_current_time(),
            )
            store_planting(session, user, uuid4(), upload)
            session.flush()
