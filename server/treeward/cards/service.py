from uuid import UUID

from sqlalchemy import Select, distinct, func, select
from sqlalchemy.orm import Session

from treeward.cards.models import Card, Rarity
from treeward.cards.rarity import calculate_rarity
from treeward.cards.schemas import CollectionSummary, RarityCounts
from treeward.errors import ConflictError, NotFoundError
from treeward.trees.models import Tree
from treeward.trees.service import require_active_tree
from treeward.users.models import User


def find_card(session: Session, tree: Tree, owner: User) -> Card | None:
    """The card may be a deleted one."""
    return session.scalar(select(Card).filter_by(tree_id=tree.id, owner_id=owner.id))


def get_own_card_or_raise(session: Session, card_id: UUID, owner: User) -> Card:
    """The card may be a deleted one."""
    card = session.get(Card, card_id)
    if card is None or card.owner_id != owner.id:
        raise NotFoundError("CARD_NOT_FOUND", "The caller has no card with this ID.")
    return card


def craft_card(session: Session, locked_tree: Tree, owner: User) -> Card:
    """A repeat returns the first card, and restores it if it was deleted."""
    if card := find_card(session, locked_tree, owner):
        card.is_deleted = False
        return card
    require_active_tree(locked_tree)
    rarity = calculate_rarity(session, locked_tree)
    if rarity is None:
        raise ConflictError("TREE_HAS_NO_SPECIES", "A card needs a tree with a species.")
    card = Card(
        tree=locked_tree,
        owner_id=owner.id,
        species_taxon_id=locked_tree.species_taxon_id,
        species_name=locked_tree.species_name,
        rarity=rarity,
    )
    session.add(card)
    session.flush()
    return card


def select_cards(owner: User, rarity: Rarity | None = None) -> Select[Card]:
    statement = select(Card).where(Card.owner_id == owner.id, ~Card.is_deleted)
    return statement if rarity is None else statement.where(Card.rarity == rarity)


def summarise_collection(session: Session, owner: User) -> CollectionSummary:
    cards = select_cards(owner)
    rows = session.execute(cards.with_only_columns(Card.rarity, func.count()).group_by(Card.rarity))
    card_counts = {rarity.value: card_count for rarity, card_count in rows}
    species_count = session.execute(
        cards.with_only_columns(func.count(distinct(Card.species_name)))
    ).scalar_one()
    return CollectionSummary(
        card_count=sum(card_counts.values()),
        species_count=species_count,
        rarity_counts=RarityCounts(**card_counts),
    )
