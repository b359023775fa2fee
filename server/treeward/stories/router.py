from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.items.service import delete_item, find_deletable_item
from treeward.pagination import Cursor, Page, fetch_page
from treeward.stories.models import Story
from treeward.stories.schemas import StoryDetail, StoryUpload
from treeward.stories.service import build_story_detail, select_visible_stories, store_story
from treeward.trees.service import get_tree_or_raise

router = APIRouter(tags=["stories"])


@router.put("/stories/{story_id}")
def put_story(
    story_id: UUID, upload: StoryUpload, user: CurrentUser, session: DatabaseSession
) -> StoryDetail:
    return build_story_detail(store_story(session, user, story_id, upload), user)


@router.delete("/stories/{story_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_story(story_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    if story := find_deletable_item(session, Story, story_id, user):
        delete_item(session, story)


@router.get("/trees/{tree_id}/stories")
def list_tree_stories(
    tree_id: UUID, user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[StoryDetail]:
    tree = get_tree_or_raise(session, tree_id, user)
    statement = select_visible_stories(tree.id, user)
    stories, next_cursor = fetch_page(session, statement, Story.created_at, Story.id, cursor)
    items = [build_story_detail(story, user) for story in stories]
    return Page(items=items, next_cursor=next_cursor)
