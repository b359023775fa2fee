from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from treeward.friends.models import Friendship
from treeward.items.service import find_earlier_upload, is_visible_to
from treeward.media.models import MediaKind
from treeward.media.service import attach_media
from treeward.moderation.blocks import has_blocked_author
from treeward.posts.models import Post
from treeward.posts.schemas import FeedScope, PostDetail, PostUpload
from treeward.rate_limits import enforce_rate_limit
from treeward.users.models import User

POST_LIMIT_PER_USER = "60/hour"


def store_post(session: Session, user: User, post_id: UUID, upload: PostUpload) -> Post:
    """Idempotent: a repeat of `post_id` returns the stored post and changes nothing."""
    if stored_post := find_earlier_upload(session, Post, post_id, user):
        return stored_post
    enforce_rate_limit(POST_LIMIT_PER_USER, "post", str(user.id))
    if upload.photo_key is not None:
        attach_media(session, user, upload.photo_key, MediaKind.PHOTO)
    post = Post(id=post_id, author=user, text=upload.text, photo_key=upload.photo_key)
    session.add(post)
    session.flush()
    return post


def select_feed(viewer: User, scope: FeedScope) -> Select[Post]:
    """Both scopes include the viewer's own posts. Without a home area, "city" is every city."""
    statement = select(Post).where(is_visible_to(Post, viewer), ~has_blocked_author(Post, viewer))
    if scope is FeedScope.FRIENDS:
        friend_ids = select(Friendship.friend_id).where(Friendship.user_id == viewer.id)
        author_ids = friend_ids.union_all(select(User.id).where(User.id == viewer.id))
        return statement.where(Post.created_by.in_(author_ids))
    if viewer.city_id is None:
        return statement
    return statement.join(Post.author).where(User.city_id == viewer.city_id)


def build_post_detail(post: Post, viewer: User) -> PostDetail:
    detail = PostDetail.model_validate(post)
    detail.is_own = post.created_by == viewer.id
    return detail
