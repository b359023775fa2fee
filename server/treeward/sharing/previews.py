"""What each kind of link shows in public. No page has coordinates or a reporter."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.errors import NotFoundError
from treeward.items.service import get_item_or_raise
from treeward.languages import Language
from treeward.plantings.models import Planting
from treeward.posts.models import Post
from treeward.reports.models import Report
from treeward.sharing.pages import DEFAULT_IMAGE_PATH, STATIC_PATH, SharePage
from treeward.sharing.texts import translate_text
from treeward.species.catalogue import Species, find_species
from treeward.trees.schemas import CO2_KG_PER_TREE_YEAR
from treeward.trees.service import get_tree_or_raise
from treeward.users.models import User


def get_image_path(photo_key: str | None, species: Species | None = None) -> str:
    if photo_key is not None:
        return f"/media/{photo_key}"
    return f"{STATIC_PATH}/tree-{species.crown_form}.jpg" if species else DEFAULT_IMAGE_PATH


def get_common_name(language: Language, species: Species) -> str:
    return species.name_de if language == "de" else species.name_en


def get_user_name(language: Language, user: User | None) -> str:
    return (user and user.display_name) or translate_text(language, "unnamedUser")


def build_tree_page(session: Session, language: Language, tree_id: UUID) -> SharePage:
    tree = get_tree_or_raise(session, tree_id, viewer=None)
    species = find_species(tree.species_taxon_id or "")
    uncatalogued_name = tree.species_name or translate_text(language, "tree.unknown")
    description_key = "tree.guarded" if tree.guardian_id else "tree.unguarded"
    return SharePage(
        path=f"/t/{tree.id}",
        label=translate_text(language, "tree.label"),
        title=get_common_name(language, species) if species else uncatalogued_name,
        scientific_name=species.scientific_name if species else None,
        description=translate_text(language, description_key, co2_kg=CO2_KG_PER_TREE_YEAR),
        image_path=get_image_path(tree.photo_key, species),
    )


def build_report_page(session: Session, language: Language, report_id: UUID) -> SharePage:
    report = get_item_or_raise(session, Report, report_id, viewer=None)
    return SharePage(
        path=f"/r/{report.id}",
        label=translate_text(language, "report.label"),
        title=translate_text(language, f"report.{report.type}"),
        status=translate_text(language, f"report.{report.status}"),
        description=report.note.strip() or translate_text(language, "report.noNote"),
        image_path=get_image_path(report.photo_key),
    )


def build_planting_page(session: Session, language: Language, planting_id: UUID) -> SharePage:
    planting = get_item_or_raise(session, Planting, planting_id, viewer=None)
    species = find_species(planting.species_taxon_id or "")
    return SharePage(
        path=f"/p/{planting.id}",
        label=translate_text(language, "planting.label"),
        title=get_common_name(language, species) if species else planting.species_name,
        scientific_name=species.scientific_name if species else None,
        description=translate_text(language, "planting.description", day=planting.planted_on),
        image_path=get_image_path(planting.photo_key, species),
    )


def build_post_page(session: Session, language: Language, post_id: UUID) -> SharePage:
    post = get_item_or_raise(session, Post, post_id, viewer=None)
    return SharePage(
        path=f"/n/{post.id}",
        label=translate_text(language, "post.label"),
        title=translate_text(language, "post.title", name=get_user_name(language, post.author)),
        description=post.text,
        image_path=get_image_path(post.photo_key),
    )


def build_invite_page(session: Session, language: Language, invite_code: str) -> SharePage:
    inviter = session.scalar(select(User).where(User.invite_code == invite_code))
    if inviter is None:
        raise NotFoundError("INVITE_CODE_UNKNOWN", "No user has this invite code.")
    return SharePage(
        path=f"/i/{inviter.invite_code}",
        label=translate_text(language, "invite.label"),
        title=translate_text(language, "invite.title", name=get_user_name(language, inviter)),
        description=translate_text(language, "invite.description"),
        highlight=inviter.invite_code,
    )
