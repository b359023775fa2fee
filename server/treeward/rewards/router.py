from fastapi import APIRouter
from sqlalchemy import select

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.pagination import Cursor, Page, fetch_page
from treeward.rewards.models import Activity, LedgerEntry
from treeward.rewards.rules import REWARD_RULES
from treeward.rewards.schemas import HistoryEntry, RewardRates

router = APIRouter(tags=["rewards"])


@router.get("/rewards/rates")
def get_reward_rates(_user: CurrentUser) -> RewardRates:
    return RewardRates(
        scan=REWARD_RULES[Activity.SCAN].unit_amount,
        report=REWARD_RULES[Activity.REPORT].unit_amount,
        plant=REWARD_RULES[Activity.PLANT].unit_amount,
    )


@router.get("/me/ledger")
def list_ledger_entries(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[HistoryEntry]:
    statement = select(LedgerEntry).where(LedgerEntry.user_id == user.id)
    entries, next_cursor = fetch_page(
        session, statement, LedgerEntry.created_at, LedgerEntry.id, cursor
    )
    return Page(
        items=[HistoryEntry.model_validate(entry) for entry in entries], next_cursor=next_cursor
    )
