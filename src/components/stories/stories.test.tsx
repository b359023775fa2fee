import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import type { Story } from '@/api/stories';
import { createTestEnvironment } from '@test/createTestEnvironment';
import { chooseMenuAction, mockActionSheet, pressButton } from '@test/interactions';
import { renderApp } from '@test/render';

import type { DeviceState } from '../../../dev/device/deviceState';
import { buildTree } from '../../../dev/server/factories';

beforeEach(mockActionSheet);

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function buildStory(displayName: string, fields: Partial<Story> = {}): Story {
  return {
    id: `story-${displayName}`,
    treeId: 'tree-oak',
    audioKey: `audio-${displayName}`,
    durationSec: 42,
    createdBy: displayName,
    author: { id: displayName, displayName },
    createdAt: '2027-01-04T09:30:00Z',
    isHidden: false,
    isOwn: false,
    ...fields,
  };
}

async function openTree(stories: Story[] = [], deviceState: Partial<DeviceState> = {}) {
  const environment = createTestEnvironment(deviceState);
  const { database } = environment.server;
  database.trees.set('tree-oak', buildTree({ storyCount: stories.length }));
  for (const story of stories) database.stories.set(story.id, story);
  await renderApp({ environment, path: '/t/tree-oak' });
  fireEvent.press(await screen.findByText(/^Stories/));
  return environment;
}

async function recordFor(durationMs: number) {
  await pressButton('Record Story');
  await pressButton('Start recording');
  await advanceTime(durationMs);
}

describe('the recorder', () => {
  it('stops at 60 s and offers a preview', async () => {
    await openTree();

    await recordFor(61_000);

    expect(screen.getByRole('button', { name: 'Play your recording' })).toBeOnTheScreen();
    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });

  it('starts one recording after a double tap', async () => {
    const { services } = await openTree();
    const startRecording = jest.spyOn(services.audioRecorder, 'startRecording');
    await pressButton('Record Story');
    const startButton = await screen.findByRole('button', { name: 'Start recording' });

    await act(async () => {
      fireEvent.press(startButton);
      fireEvent.press(startButton);
    });

    expect(startRecording).toHaveBeenCalledTimes(1);
  });

  it('stacks its discard dialog as a second modal only on Android', async () => {
    await openTree();
    await recordFor(2000);

    await pressButton('Close');

    await screen.findByRole('button', { name: 'Discard' });
    const openModals = screen
      .UNSAFE_getAllByType(Modal)
      .filter(({ props }) => props.visible !== false);
    expect(openModals).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  });

  it('refuses a recording of under a second', async () => {
    const { fileSystem } = await openTree();
    await recordFor(300);

    await pressButton('Stop recording');

    expect(screen.getByText(/under a second/)).toBeOnTheScreen();
    expect(fileSystem.files.size).toBe(0);
  });

  it('stops and keeps the recording when the app leaves the foreground', async () => {
    const { device } = await openTree();
    await recordFor(3000);

    await act(async () => device.setState({ isForeground: false }));

    expect(screen.getByRole('button', { name: 'Save story' })).toBeOnTheScreen();
  });

  it('deletes the recording after a confirmed close', async () => {
    const { fileSystem } = await openTree();
    await recordFor(3000);

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByText('Record a story')).toBeNull();
    expect(fileSystem.files.size).toBe(0);
  });

  it('explains a denied microphone and opens the settings', async () => {
    const { device } = await openTree([], {
      microphonePermission: 'undetermined',
      promptAnswer: 'denied',
    });
    await recordFor(0);

    await pressButton('Open settings');

    expect(screen.getByText('The microphone is off for Treeward')).toBeOnTheScreen();
    expect(device.getOutputs('systemSettings')).toHaveLength(1);
  });

  it('lists a story that is saved offline and plays its local file', async () => {
    const { device } = await openTree();
    await screen.findByText('No stories yet');
    await act(async () => device.setState({ connectionType: 'offline' }));
    await recordFor(3000);
    await pressButton('Stop recording');
    await pressButton('Save story');

    await pressButton('Play your story');

    expect(screen.getByText('Queued until you are online')).toBeOnTheScreen();
    expect(device.getOutputs('audioPlayback')).toEqual([expect.stringContaining('/documents/')]);
  });

  it('replaces the recording of a refused story through Edit', async () => {
    const { server } = await openTree([], {
      faults: [
        { type: 'refuse', status: 422, code: 'AUDIO_TOO_LONG', method: 'post', remainingCount: 1 },
      ],
    });
    await recordFor(3000);
    await pressButton('Stop recording');
    await pressButton('Save story');

    await pressButton(/^Edit: /);
    await pressButton('Start recording');
    await advanceTime(2000);
    await pressButton('Stop recording');
    await pressButton('Save story');

    await waitFor(() => expect(server.database.stories.size).toBe(1));
  });
});

describe('the story list', () => {
  it('pauses one story when another starts', async () => {
    await openTree([buildStory('Amira'), buildStory('Jonas')]);
    await pressButton('Play the story by Amira');

    await pressButton('Play the story by Jonas');

    expect(screen.getByRole('button', { name: 'Play the story by Amira' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause the story by Jonas' })).toBeOnTheScreen();
  });

  it('releases the player when the list is closed', async () => {
    const { device } = await openTree([buildStory('Amira')]);
    await pressButton('Play the story by Amira');

    fireEvent.press(screen.getByText('Overview'));

    expect(device.getOutputs('audioRelease')).toHaveLength(1);
  });

  it('deletes an own story', async () => {
    await openTree([buildStory('Robin', { isOwn: true })]);
    await pressButton('More actions for your story');
    await chooseMenuAction('Delete story');

    await pressButton('Delete');

    expect(await screen.findByText('No stories yet')).toBeOnTheScreen();
  });

  it('offers to block the author of another story', async () => {
    await openTree([buildStory('Amira')]);
    await pressButton('More actions for the story by Amira');

    await chooseMenuAction('Flag or block');

    expect(await screen.findByText(/^Block Amira/)).toBeOnTheScreen();
  });
});
