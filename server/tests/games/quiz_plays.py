"""Builds submissions from a quiz setup in its JSON form."""

ANSWER_FIELDS = {"waste": "bin", "leaf": "species", "size": "sizeMm"}


def create_perfect_play(setup):
    answer_field = ANSWER_FIELDS[setup["game"]]
    return {
        "game": setup["game"],
        "answers": [quiz_round[answer_field] for quiz_round in setup["rounds"]],
    }
