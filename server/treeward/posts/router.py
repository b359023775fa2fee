from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.items.service import delete_item, find_deletable_item, get_item_or_raise
from treeward.moderation.blocks import require_unblocked_author
from treeward.pagination import Cursor, Page, fetch_page
from treeward.posts.models import Post
from treeward.posts.schemas import FeedScope, PostDetail, PostUpload
from treeward.posts.service import build_post_detail, select_feed, store_post

router = APIRouter(prefix="/posts", tags=["posts"])


@router.get("")
def list_posts(
    user: CurrentUser,
    session: DatabaseSession,
    scope: FeedScope = FeedScope.CITY,
    cursor: Cursor = None,
) -> Page[PostDetail]:
    posts, next_cursor = fetch_page(
        session, select_feed(user, scope), Post.created_at, Post.id, cursor
    )
    return Page(items=[build_post_detail(post, user) for post in posts], next_cursor=next_cursor)


@router.put("/{post_id}")
def put_post(
    post_id: UUID, upload: PostUpload, user: CurrentUser, session: DatabaseSession
) -> PostDetail:
    return build_post_detail(store_post(session, user, post_id, upload), user)


@router.get("/{post_id}")
def get_post(post_id: UUID, user: CurrentUser, session: DatabaseSession) -> PostDetail:
    post = get_item_or_raise(session, Post, post_id, user)
    require_unblocked_author(session, post, user)
    return build_post_detail(post, user)


@router.delete("/{post_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_post(post_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    if post := find_deletable_item(session, Post, post_id, user):
        delete_item(session, post)
