"""Guardians, stories, cards, votes, posts, and work for the moderator."""

from uuid import uuid4

from sqlalchemy.orm import Session

from dev.seed.field_work import seed_plantings, seed_reports
from dev.seed.people import MODERATOR_NAME, RANGER_NAME
from dev.seed.town import ASSET_DIRECTORY, Town, store_files, store_photo, travel_back
from treeward.cards.models import Rarity
from treeward.cards.service import craft_card
from treeward.clock import get_current_time
from treeward.guardians.service import assign_guardian
from treeward.map.bounds import METRES_PER_DEGREE
from treeward.media.audio import measure_audio_duration
from treeward.media.models import Media, MediaKind
from treeward.media.storage import Variant
from treeward.moderation.flags import add_flag
from treeward.moderation.models import FlagReason
from treeward.moderation.schemas import FlagRequest
from treeward.moderation.targets import Target
from treeward.posts.models import Post
from treeward.posts.schemas import PostUpload
from treeward.posts.service import store_post
from treeward.stories.models import Story
from treeward.stories.schemas import StoryUpload
from treeward.stories.service import store_story
from treeward.trees.models import Tree
from treeward.trees.scans import create_tree
from treeward.trees.schemas import TreeUpload
from treeward.votes.service import cast_vote

GUARDIAN_NAMES = ("Tomas", "Maya", "Amira", "Lena", "Jonas", "Maya", "Sofia", "Noah")
# Author, age in days, photo, text.
POSTS = [
    ("Priya", 6, None, "Does anyone know who planted the ginkgo by the school? It is thriving."),
    ("Lena", 4, "tree-linden.jpg", "Young street trees need about 50 litres a week in dry spells."),
    ("Maya", 3, "planting.jpg", "Our cherry is in! Thank you to everyone who brought a spade."),
    ("Jonas", 1.2, None, "Litter pick in Mill Park on Saturday at 10. Gloves and cake provided."),
    ("Sofia", 0.4, "tree-willow.jpg", "The heron is back under the willow at the pond."),
    ("Amira", 0.15, None, "Every tree on our street has a guardian now. Which street is next?"),
    ("Tomas", 0.03, "tree-oak.jpg", "It took three of us to reach around this oak."),
]
# By the index of the tree in `list_one_tree_per_species`.
YESTERDAYS_VOTERS = {
    0: ("Maya", "Tomas", "Amira", "Jonas", "Sofia", "Noah", "Priya"),
    1: ("Lena", "Emre", "Zofia"),
}
TODAYS_VOTERS = {
    2: ("Tomas", "Sofia", "Emre", "Yuki"),
    1: ("Amira", "Noah", "Zofia"),
    3: ("Jonas", "Priya"),
}
CARD_COUNT = 9


def list_one_tree_per_species(town: Town) -> list[Tree]:
    """The tree of each species that is nearest to the centre."""
    nearest_trees: dict[str | None, Tree] = {}
    for tree in town.trees:
        nearest_trees.setdefault(tree.species_taxon_id, tree)
    return list(nearest_trees.values())


def seed_guardians(session: Session, town: Town) -> None:
    for tree, name in zip(town.trees[::3], GUARDIAN_NAMES * 3, strict=False):
        tree_age_days = (get_current_time() - tree.created_at).days
        with travel_back(tree_age_days / 2):
            assign_guardian(session, tree, town.users[name])


def seed_story(session: Session, town: Town, tree: Tree, name: str) -> Story:
    user = town.users[name]
    content = (ASSET_DIRECTORY / "story.m4a").read_bytes()
    media = Media(
        kind=MediaKind.AUDIO, owner_id=user.id, duration_seconds=measure_audio_duration(content)
    )
    audio_key = store_files(session, media, {Variant.AUDIO: content})
    return store_story(session, user, uuid4(), StoryUpload(tree_id=tree.id, audio_key=audio_key))


def seed_cards(session: Session, town: Town) -> None:
    trees = list_one_tree_per_species(town)[:CARD_COUNT]
    cards = [craft_card(session, tree, town.users[RANGER_NAME]) for tree in trees]
    # The town has too few species for any to fall below 1%, and the collection shows each frame.
    cards[-1].rarity = Rarity.RARE


def seed_votes(session: Session, town: Town) -> None:
    """The ranger login has not voted today."""
    trees = list_one_tree_per_species(town)
    for days_ago, voters in ((1, YESTERDAYS_VOTERS), (0, TODAYS_VOTERS)):
        with travel_back(days_ago):
            for tree_index, names in voters.items():
                for name in names:
                    cast_vote(session, trees[tree_index], town.users[name])


def seed_post(session: Session, town: Town, name: str, asset_name: str | None, text: str) -> Post:
    user = town.users[name]
    photo_key = store_photo(session, user, asset_name) if asset_name else None
    return store_post(session, user, uuid4(), PostUpload(text=text, photo_key=photo_key))


def seed_flags(session: Session, town: Town, target: Target, *reasons: FlagReason) -> None:
    users = [user for user in reversed(town.users.values()) if user.id != target.created_by]
    for user, reason in zip(users, reasons, strict=False):
        request = FlagRequest(item_type=target.item_type, item_id=target.id, reason=reason)
        add_flag(session, user, request)


def seed_duplicate(session: Session, town: Town, original: Tree) -> None:
    user = town.users["Zofia"]
    upload = TreeUpload(
        lat=original.lat + 1.8 / METRES_PER_DEGREE,
        lng=original.lng,
        photo_key=store_photo(session, user, "tree-oak.jpg"),
        captured_at=get_current_time(),
        species_taxon_id=original.species_taxon_id,
    )
    create_tree(session, user, uuid4(), upload)


def seed_moderation_queue(session: Session, town: Town) -> None:
    moderator = town.users[MODERATOR_NAME]
    outer_trees = [tree for tree in reversed(town.trees) if tree.created_by != moderator.id]
    seed_flags(session, town, seed_story(session, town, outer_trees[0], "Emre"), FlagReason.PRIVACY)
    seed_flags(session, town, outer_trees[1], FlagReason.WRONG_SPECIES, FlagReason.WRONG_SPECIES)
    with travel_back(5):
        advert = seed_post(session, town, "Mateo", None, "CHEAP firewood!!! Best prices, call now.")
    seed_flags(session, town, advert, FlagReason.SPAM, FlagReason.SPAM, FlagReason.OTHER)
    oaks = [tree for tree in outer_trees if tree.species_taxon_id == "quercus-robur"]
    seed_duplicate(session, town, oaks[0])


def seed_community(session: Session, town: Town) -> None:
    seed_guardians(session, town)
    seed_reports(session, town)
    seed_plantings(session, town)
    for tree_index, name in ((0, "Tomas"), (0, "Maya"), (1, "Amira"), (4, "Lena")):
        seed_story(session, town, town.trees[tree_index], name)
    seed_cards(session, town)
    seed_votes(session, town)
    for name, age_days, asset_name, text in POSTS:
        with travel_back(age_days):
            seed_post(session, town, name, asset_name, text)
    seed_moderation_queue(session, town)
    session.flush()
