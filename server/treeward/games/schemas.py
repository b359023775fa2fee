from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from treeward.games.flight.schemas import FlightPlay, FlightSetup
from treeward.games.grade import Game
from treeward.games.quiz.schemas import QuizPlay, QuizSetup
from treeward.games.quiz.waste_kinds import WasteKindSlug
from treeward.rewards.schemas import Award
from treeward.schemas import ApiModel
from treeward.users.schemas import PublicUser

GameSetup = Annotated[FlightSetup | QuizSetup, Field(discriminator="game")]
GamePlay = Annotated[FlightPlay | QuizPlay, Field(discriminator="game")]


class RunRequest(ApiModel):
    game: Game


class StartedRun(ApiModel):
    id: UUID
    setup: GameSetup
    earnable_eit: int | None = Field(
        default=None, description="The rest of today's base EIT; null if the run earns none."
    )
    locked_waste_kind_ids: list[int] = Field(default=[])
    best_score: int | None = Field(default=None, description="The player's best today.")


class RunSubmission(ApiModel):
    play: GamePlay


class RunScore(ApiModel):
    id: UUID
    game: Game
    score: int
    correct_count: int
    round_count: int


class DailyPosition(ApiModel):
    position: int
    player_count: int


class AtlasProgress(ApiModel):
    found_count: int
    kind_count: int


class RunResult(RunScore):
    award: Award | None
    daily_position: DailyPosition | None = Field(description="Null if the run is not ranked.")
    is_best_today: bool
    new_waste_kinds: list[WasteKindSlug]
    atlas: AtlasProgress


class PublicChallenge(ApiModel):
    id: UUID
    game: Game
    challenger: PublicUser
    challenger_score: int
    expires_at: datetime


class OwnChallenge(PublicChallenge):
    play_count: int
    best_score: int | None


class GameStatus(ApiModel):
    game: Game
    best_score: int | None


class GamesSummary(ApiModel):
    resets_at: datetime
    games: list[GameStatus]
    has_passed_school: bool
    atlas: AtlasProgress
    daily_reward_amount: int
    challenges: list[OwnChallenge] = Field(description="The caller's newest unexpired ones.")
