from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.cards import service
from treeward.cards.models import Card, Rarity
from treeward.cards.schemas import CardDetail, CollectionSummary
from treeward.dependencies import DatabaseSession
from treeward.errors import GoneError
from treeward.pagination import Cursor, Page, fetch_page
from treeward.trees.service import get_tree_or_raise

router = APIRouter(tags=["cards"])


@router.put("/trees/{tree_id}/card")
def craft_card(tree_id: UUID, user: CurrentUser, session: DatabaseSession) -> CardDetail:
    tree = get_tree_or_raise(session, tree_id, user, for_update=True)
    return CardDetail.model_validate(service.craft_card(session, tree, user))


@router.get("/cards")
def list_cards(
    user: CurrentUser, session: DatabaseSession, rarity: Rarity | None = None, cursor: Cursor = None
) -> Page[CardDetail]:
    statement = service.select_cards(user, rarity)
    cards, next_cursor = fetch_page(session, statement, Card.crafted_at, Card.id, cursor)
    return Page(items=[CardDetail.model_validate(card) for card in cards], next_cursor=next_cursor)


@router.get("/cards/summary")
def get_collection_summary(user: CurrentUser, session: DatabaseSession) -> CollectionSummary:
    return service.summarise_collection(session, user)


@router.get("/cards/{card_id}")
def get_card(card_id: UUID, user: CurrentUser, session: DatabaseSession) -> CardDetail:
    card = service.get_own_card_or_raise(session, card_id, user)
    if card.is_deleted:
        raise GoneError("CARD_REMOVED", "The card was deleted.")
    return CardDetail.model_validate(card)


@router.delete("/cards/{card_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_card(card_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.get_own_card_or_raise(session, card_id, user).is_deleted = True
