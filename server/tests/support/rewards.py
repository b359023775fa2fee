from datetime import timedelta
from uuid import uuid4

import time_machine

from treeward.database import open_transaction
from treeward.rewards.models import Activity
from treeward.rewards.service import grant_award


def grant(account, unit_count=1, activity=Activity.LEAF, days_ago=0):
    with time_machine.travel(timedelta(days=-days_ago)), open_transaction() as session:
        return grant_award(session, account.id, activity, uuid4(), unit_count=unit_count)


def befriend(account, friend):
    return account.post("/friends", json={"inviteCode": friend.invite_code})
