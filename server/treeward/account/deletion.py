from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from treeward.auth.models import SignInCode
from treeward.guardians.service import release_guardian
from treeward.items.service import delete_item
from treeward.media.models import Media
from treeward.media.service import delete_media_where
from treeward.moderation.targets import USER_ITEM_MODELS
from treeward.posts.models import Post
from treeward.stories.models import Story
from treeward.trees.models import Tree
from treeward.users.models import User


def lock_items(session: Session, user: User) -> None:
    """Every other transaction locks an item before a user, so the reverse order would deadlock."""
    tree_ids = select(Tree.id).where((Tree.created_by == user.id) | (Tree.guardian_id == user.id))
    session.execute(tree_ids.with_for_update(key_share=True))
    for model in USER_ITEM_MODELS.values():
        item_ids = select(model.id).where(model.created_by == user.id)
        session.execute(item_ids.with_for_update(key_share=True))


def release_guarded_trees(session: Session, user: User) -> None:
    statement = select(Tree).where(Tree.guardian_id == user.id).with_for_update(key_share=True)
    for tree in session.scalars(statement).all():
        release_guardian(session, tree, user)


def delete_account(session: Session, user: User) -> None:
    """Foreign keys delete or anonymise every row that this function does not handle itself."""
    lock_items(session, user)
    # This lock blocks new references to the user, so nothing is added while the rest runs.
    session.execute(select(User.id).where(User.id == user.id).with_for_update())
    release_guarded_trees(session, user)
    posts = session.scalars(select(Post).where(Post.created_by == user.id))
    stories = session.scalars(select(Story).where(Story.created_by == user.id))
    for item in (*posts, *stories):
        delete_item(session, item)
    delete_media_where(session, Media.owner_id == user.id, ~Media.is_attached)
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
