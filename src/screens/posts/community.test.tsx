import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { QueueEntry } from '@/api/moderation';
import type { Post } from '@/api/posts';
import { FlagSheet } from '@/components/moderation/FlagSheet';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { createTestEnvironment } from '@test/createTestEnvironment';
import { pressButton } from '@test/interactions';
import { renderApp, renderWithProviders } from '@test/render';

import { Refusal } from '../../../dev/server/replies';

const POST: Post = {
  id: 'post-1',
  text: 'The linden is in bloom.',
  photoKey: null,
  authorId: 'ada',
  author: { id: 'ada', displayName: 'Ada' },
  isHidden: false,
  isOwn: false,
  createdAt: '2027-01-11T10:00:00Z',
};

describe('the composer', () => {
  async function renderComposer(environment = createTestEnvironment()) {
    const postIds: string[] = [];
    environment.server.on('put', '/posts/{post_id}', ({ params }) => {
      postIds.push(params.post_id);
      throw new Refusal(503, 'DATABASE_UNAVAILABLE');
    });
    await renderApp({ environment, path: '/posts/new' });
    return { postIds, field: await screen.findByLabelText('Your post') };
  }

  it('counts an emoji as one character', async () => {
    const { field, postIds } = await renderComposer();

    fireEvent.changeText(field, '🌳'.repeat(300));
    await pressButton('Post');

    await waitFor(() => expect(postIds).toHaveLength(1));
  });

  it('refuses 301 characters beside the field', async () => {
    const { field, postIds } = await renderComposer();

    fireEvent.changeText(field, 'x'.repeat(301));
    await pressButton('Post');

    expect(await screen.findByText('Shorten it to 300 characters.')).toBeOnTheScreen();
    expect(postIds).toEqual([]);
  });

  it('keeps the ID for a retry and changes it after an edit', async () => {
    const { field, postIds } = await renderComposer();

    for (const [index, text] of ['Hello', 'Hello', 'Hello again'].entries()) {
      fireEvent.changeText(field, text);
      await pressButton('Post');
      await waitFor(() => expect(postIds).toHaveLength(index + 1));
      await waitFor(() => expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled());
    }

    expect(postIds.map((id) => id === postIds[0])).toEqual([true, true, false]);
  });

  it('says why it cannot post while offline', async () => {
    await renderComposer(createTestEnvironment({ connectionType: 'offline' }));

    expect(await screen.findByText(/Posting needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });
});

it('offers no sharing of a hidden post', async () => {
  const environment = createTestEnvironment();
  environment.server.on('get', '/posts/{post_id}', () => ({ ...POST, isHidden: true }));

  await renderApp({ environment, path: '/n/post-1' });

  expect(await screen.findByText('Hidden until a moderator checks it')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Share/ })).toBeNull();
});

describe('the share sheet', () => {
  async function renderShareSheet(photoKey: string | null, environment = createTestEnvironment()) {
    const onClose = jest.fn();
    const item = {
      type: 'tree',
      id: 'tree-1',
      title: 'Oak',
      description: 'Old',
      photoKey,
    } as const;
    await renderWithProviders(<ShareSheet isVisible item={item} onClose={onClose} />, {
      environment,
    });
    return { ...environment, onClose };
  }

  it('shares the card with the description and the link', async () => {
    const { device, onClose } = await renderShareSheet(null);

    await pressButton('WhatsApp');

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(device.getOutputs('share')).toEqual([
      {
        target: 'whatsapp',
        cardUri: expect.any(String),
        message: 'Oak\nOld',
        url: 'https://treeward.example/t/tree-1',
      },
    ]);
  });

  it('captures nothing before the photo has loaded', async () => {
    await renderShareSheet('photo-1');

    expect(screen.getByRole('button', { name: 'WhatsApp' })).toBeDisabled();
  });

  it('stays open when the chosen app is missing', async () => {
    const environment = createTestEnvironment();
    environment.services.sharing.shareCard = async () => 'appMissing';
    const { onClose } = await renderShareSheet(null, environment);

    await pressButton('Instagram story');

    expect(await screen.findByText(/not on this phone/)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

it('keeps the chosen flag reason after a server error', async () => {
  const { server } = await renderWithProviders(
    <FlagSheet isVisible itemType="tree" itemId="tree-1" onClose={jest.fn()} />,
  );
  server.on('post', '/flags', () => {
    throw new Refusal(500, 'INTERNAL_ERROR');
  });
  fireEvent.press(screen.getByRole('radio', { name: /^Wrong species/ }));

  await pressButton('Send flag');

  expect(await screen.findByText(/\(E500\)/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Wrong species/ })).toBeChecked();
});

describe('the Moderation tab', () => {
  const entry: QueueEntry = {
    item: {
      ...POST,
      itemType: 'post',
      lat: null,
      lng: null,
      speciesTaxonId: null,
      speciesName: null,
      reportType: null,
      treeId: null,
      audioKey: null,
      durationSec: null,
    },
    flags: [{ reason: 'spam', flagCount: 2 }],
    duplicate: null,
    actions: ['keep', 'remove'],
  };

  /** Every decision arrives after another moderator's. */
  async function renderQueue() {
    const environment = createTestEnvironment();
    const decidedActions: string[] = [];
    environment.server.on('get', '/moderation/queue', () => ({
      items: decidedActions.length > 0 ? [] : [entry],
      nextCursor: null,
    }));
    environment.server.on('post', '/moderation/decisions', ({ body }) => {
      decidedActions.push(body.action);
      throw new Refusal(409, 'DECISION_NOT_APPLICABLE');
    });
    await renderApp({ environment, path: '/moderation', user: { role: 'moderator' } });
    return decidedActions;
  }

  it('is not shown to a ranger', async () => {
    await renderApp({ path: '/me' });

    expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Moderation' })).toBeNull();
  });

  it('removes nothing when the confirmation is cancelled', async () => {
    const decidedActions = await renderQueue();

    await pressButton('Remove');
    await pressButton('Cancel');
    await act(async () => {});

    expect(decidedActions).toEqual([]);
  });

  it('drops an entry on which another moderator has decided', async () => {
    await renderQueue();

    await pressButton('Keep');

    expect(await screen.findByText(/Another moderator has already decided/)).toBeOnTheScreen();
    expect(await screen.findByText('Nothing is flagged')).toBeOnTheScreen();
  });
});
