import asyncio
from contextlib import suppress
from functools import partial
from typing import TypeVar
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from treeward.auth.sessions import authenticate_token
from treeward.dependencies import run_in_transaction
from treeward.errors import UnauthorisedError
from treeward.events.hub import EventHub, Subscriber
from treeward.events.schemas import (
    AuthenticateMessage,
    ReadyEvent,
    SubscribedEvent,
    SubscribeMessage,
)

MAX_SOCKETS_PER_PROCESS = 5000
MAX_MESSAGE_LENGTH = 4096
AUTHENTICATION_TIMEOUT_SECONDS = 10
# Bounds how long a socket outlives its revoked session.
SESSION_CHECK_INTERVAL_SECONDS = 60
UNAUTHORISED_CLOSE_CODE = 4401

Message = TypeVar("Message", AuthenticateMessage, SubscribeMessage)

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    """The token travels in a message, because URLs end up in logs."""
    hub: EventHub = websocket.state.event_hub
    await websocket.accept()
    if len(hub.subscribers) >= MAX_SOCKETS_PER_PROCESS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "TOO_MANY_SOCKETS")
        return

    subscriber = Subscriber()
    hub.subscribers.add(subscriber)
    try:
        await serve_subscriber(websocket, subscriber)
    except* WebSocketException as errors:
        error = next(error for error in errors.exceptions if isinstance(error, WebSocketException))
        with suppress(WebSocketDisconnect):
            await websocket.close(error.code, error.reason)
    except* WebSocketDisconnect:
        pass
    finally:
        hub.subscribers.remove(subscriber)


async def serve_subscriber(websocket: WebSocket, subscriber: Subscriber) -> None:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await receive_message(websocket, AuthenticateMessage)
    except TimeoutError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "NO_TOKEN") from error
    subscriber.user_id = await authenticate_socket(websocket, message.token)
    subscriber.enqueue_event(ReadyEvent().model_dump_json())
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(receive_subscriptions(websocket, subscriber))
        tasks.create_task(send_events(websocket, subscriber))
        tasks.create_task(monitor_session(websocket, message.token))


async def receive_message(websocket: WebSocket, message_type: type[Message]) -> Message:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    text = frame.get("text") or ""
    if len(text) > MAX_MESSAGE_LENGTH:
        raise WebSocketException(status.WS_1009_MESSAGE_TOO_BIG, "MESSAGE_TOO_LARGE")
    try:
        return message_type.model_validate_json(text)
    except ValidationError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "INVALID_MESSAGE") from error


async def authenticate_socket(websocket: WebSocket, token: str) -> UUID:
    try:
        user = await run_in_transaction(websocket, partial(authenticate_token, token=token))
    except UnauthorisedError as error:
        raise WebSocketException(UNAUTHORISED_CLOSE_CODE, error.code) from error
    except OperationalError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "DATABASE_UNAVAILABLE") from error
    return user.id


async def receive_subscriptions(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        subscriber.bounds = (await receive_message(websocket, SubscribeMessage)).bbox
        subscriber.enqueue_event(SubscribedEvent().model_dump_json())


async def send_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        await websocket.send_text(await subscriber.outbox.get())


async def monitor_session(websocket: WebSocket, token: str) -> None:
    while True:
        await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
        await authenticate_socket(websocket, token)
