"""The files in MEDIA_DIRECTORY."""

import logging
import os
from enum import StrEnum
from pathlib import Path

import aiofiles
import aiofiles.os
from anyio import to_thread

from treeward.config import get_settings
from treeward.errors import NotFoundError, UnavailableError

logger = logging.getLogger(__name__)


class Variant(StrEnum):
    """The value is the file name's suffix."""

    PHOTO = ".jpg"
    THUMBNAIL = ".thumbnail.jpg"
    AUDIO = ".m4a"


class MediaFileMissingError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("MEDIA_NOT_FOUND", "The media has no such file.")


def get_media_path(key: str, variant: Variant) -> Path:
    return get_settings().media_directory / key[:2] / f"{key}{variant}"


def list_media_directories() -> list[Path]:
    return list(get_settings().media_directory.glob("[0-9a-f][0-9a-f]/"))


async def write_media_files(key: str, files: dict[Variant, bytes]) -> None:
    try:
        for variant, content in files.items():
            path = get_media_path(key, variant)
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(path, "wb") as file:
                await file.write(content)
                await file.flush()
                # The phone deletes its copy after our response, so ours must be on disk.
                await to_thread.run_sync(os.fsync, file.fileno())
    except OSError as error:
        await to_thread.run_sync(delete_media_files, key)
        raise UnavailableError("STORAGE_UNAVAILABLE", "The file could not be stored.") from error


async def get_existing_path_or_raise(key: str, variant: Variant) -> Path:
    path = get_media_path(key, variant)
    if not await aiofiles.os.path.isfile(path):
        raise MediaFileMissingError
    return path


async def read_media_file(key: str, variant: Variant) -> bytes:
    try:
        async with aiofiles.open(get_media_path(key, variant), "rb") as file:
            return await file.read()
    except FileNotFoundError as error:
        raise MediaFileMissingError from error


def delete_media_files(key: str) -> None:
    """Never raises: the daily clean-up removes any file that remains."""
    for variant in Variant:
        try:
            get_media_path(key, variant).unlink(missing_ok=True)
        except OSError as error:
            logger.warning("Media %s%s was not deleted: %s", key, variant, error)
