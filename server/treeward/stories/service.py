from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from treeward.items.service import find_earlier_upload, is_visible_to
from treeward.media.models import MediaKind
from treeward.media.service import attach_media
from treeward.moderation.blocks import has_blocked_author
from treeward.stories.models import Story
from treeward.stories.schemas import StoryDetail, StoryUpload
from treeward.trees.service import get_tree_or_raise
from treeward.users.models import User


def store_story(session: Session, user: User, story_id: UUID, upload: StoryUpload) -> Story:
    """Idempotent: a repeat of `story_id` returns the stored story and changes nothing."""
    if stored_story := find_earlier_upload(session, Story, story_id, user):
        return stored_story
    # The lock keeps a simultaneous deletion of the tree from leaving this story behind.
    tree = get_tree_or_raise(session, upload.tree_id, user, for_update=True)
    audio = attach_media(session, user, upload.audio_key, MediaKind.AUDIO)
    story = Story(
        id=story_id,
        author=user,
        tree_id=tree.id,
        audio_key=audio.key,
        duration_sec=max(1, round(audio.duration_seconds or 0)),
    )
    session.add(story)
    session.flush()
    return story


def select_visible_stories(tree_id: UUID, viewer: User) -> Select[Story]:
    return select(Story).where(
        Story.tree_id == tree_id, is_visible_to(Story, viewer), ~has_blocked_author(Story, viewer)
    )


def count_visible_stories(session: Session, tree_id: UUID, viewer: User) -> int:
    statement = select_visible_stories(tree_id, viewer).with_only_columns(func.count(Story.id))
    return session.execute(statement).scalar_one()


def build_story_detail(story: Story, viewer: User) -> StoryDetail:
    detail = StoryDetail.model_validate(story)
    detail.is_own = story.created_by == viewer.id
    return detail
