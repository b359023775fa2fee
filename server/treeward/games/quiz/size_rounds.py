import math
from random import Random

from treeward.games.quiz.schemas import SIZE_ROUND_COUNT, SizeRound, SizeSetup, SizeSlider
from treeward.games.quiz.size_subjects import (
    REFERENCE_SIZES_MM,
    SUBJECT_SIZES_MM,
    SizeReference,
    SizeSubject,
)

POINTS_PER_ANSWER = 1
TIME_LIMIT_MS = 15_000
TOLERANCE_PCT = 20

# The slider's maximum is a random multiple of the true size, so no position on it is a good
# blind guess. The upper factor also keeps the initial position, a tenth of the maximum, wrong.
MIN_RANGE_FACTOR = 1.2
MAX_RANGE_FACTOR = 6
MIN_STEP_COUNT = 40
RANGE_MAXIMA_MM = [
    leading_digits * 10**exponent
    for exponent in range(5)
    for leading_digits in (10, 12, 15, 20, 25, 30, 40, 50, 60, 80)
]
STEPS_MM = [leading_digit * 10**exponent for exponent in range(5) for leading_digit in (1, 2, 5)]


def create_slider(random: Random, size_mm: int) -> SizeSlider:
    max_mm = random.choice(
        [
            maximum
            for maximum in RANGE_MAXIMA_MM
            if MIN_RANGE_FACTOR <= maximum / size_mm <= MAX_RANGE_FACTOR
        ]
    )
    step_mm = max(
        (step for step in STEPS_MM if max_mm % step == 0 and max_mm // step >= MIN_STEP_COUNT),
        default=1,
    )
    return SizeSlider(step_mm=step_mm, max_mm=max_mm, initial_mm=max_mm // step_mm // 10 * step_mm)


def get_closest_reference(size_mm: int) -> SizeReference:
    return min(
        REFERENCE_SIZES_MM,
        key=lambda reference: abs(math.log(size_mm / REFERENCE_SIZES_MM[reference])),
    )


def create_round(random: Random, subject: SizeSubject) -> SizeRound:
    size_mm = SUBJECT_SIZES_MM[subject]
    tolerance_mm = size_mm * TOLERANCE_PCT // 100
    reference = get_closest_reference(size_mm)
    return SizeRound(
        subject=subject,
        size_mm=size_mm,
        min_correct_mm=size_mm - tolerance_mm,
        max_correct_mm=size_mm + tolerance_mm,
        reference=reference,
        reference_size_mm=REFERENCE_SIZES_MM[reference],
        slider=create_slider(random, size_mm),
        time_limit_ms=TIME_LIMIT_MS,
    )


def create_size_setup(random: Random) -> SizeSetup:
    subjects = random.sample(list(SUBJECT_SIZES_MM), SIZE_ROUND_COUNT)
    rounds = [create_round(random, subject) for subject in subjects]
    return SizeSetup(game="size", points_per_answer=POINTS_PER_ANSWER, rounds=rounds)
