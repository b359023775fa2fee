import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CollectibleCard } from '@/api/cards';
import type { Candidate, TreeOfTheDay } from '@/api/votes';
import { createTestEnvironment } from '@test/createTestEnvironment';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render';

import { getItemOrRefuse } from '../../../dev/server/database';
import { Refusal } from '../../../dev/server/replies';

describe('Cards', () => {
  const OAK_CARD: CollectibleCard = {
    id: 'card-oak',
    treeId: 'tree-oak',
    ownerId: 'user-robin',
    rarity: 'common',
    speciesTaxonId: 'quercus-robur',
    speciesName: 'Quercus robur',
    photoKey: null,
    isTreeAvailable: true,
    craftedAt: '2027-01-04T09:30:00Z',
  };
  const MAPLE_CARD: CollectibleCard = {
    ...OAK_CARD,
    id: 'card-maple',
    rarity: 'rare',
    speciesTaxonId: 'acer-platanoides',
    speciesName: 'Acer platanoides',
    isTreeAvailable: false,
  };

  function openCards() {
    const environment = createTestEnvironment();
    const { server } = environment;
    const cards = new Map([OAK_CARD, MAPLE_CARD].map((card) => [card.id, card]));
    server.on('get', '/cards', ({ query }) => ({
      items: [...cards.values()].filter(({ rarity }) => rarity === (query.rarity ?? rarity)),
      nextCursor: null,
    }));
    server.on('get', '/cards/{card_id}', ({ params }) => getItemOrRefuse(cards, params.card_id));
    server.on('delete', '/cards/{card_id}', ({ params }) => void cards.delete(params.card_id));
    server.on('get', '/cards/summary', () => ({
      cardCount: cards.size,
      speciesCount: cards.size,
      rarityCounts: { common: cards.size - 1, uncommon: 0, rare: 1 },
    }));
    return renderApp({ environment, path: '/cards' });
  }

  it('filters the collection by rarity', async () => {
    await openCards();

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Rare · 1' }));

    expect(await screen.findByRole('button', { name: 'Norway maple, Rare' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'English oak, Common' })).toBeNull();
  });

  it('opens a listed card offline', async () => {
    const { device } = await openCards();
    await screen.findByRole('button', { name: 'English oak, Common' });
    await act(async () => device.setState({ connectionType: 'offline' }));

    await pressButton('English oak, Common');

    expect(screen.getByRole('button', { name: 'Visit the tree' })).toBeOnTheScreen();
  });

  it('keeps a card whose tree is gone, without a link to the tree', async () => {
    await openCards();

    await pressButton('Norway maple, Rare');

    expect(await screen.findByText(/The card stays yours/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Visit the tree' })).toBeNull();
  });

  it('removes a deleted card from the collection', async () => {
    await openCards();
    await pressButton('English oak, Common');
    await pressButton('Delete card');

    await pressButton('Delete');

    expect(await screen.findByText('Common · 0')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'English oak, Common' })).toBeNull();
  });
});

describe('Tree of the Day', () => {
  const OAK: Candidate = {
    treeId: 'tree-oak',
    speciesTaxonId: 'quercus-robur',
    speciesName: 'Quercus robur',
    photoKey: null,
    guardian: null,
    creator: { id: 'user-jonas', displayName: 'Jonas' },
    voteCount: 3,
  };
  const MAPLE = { ...OAK, treeId: 'tree-maple', speciesTaxonId: 'acer-platanoides', voteCount: 4 };

  async function openTreeOfTheDay(fields: Partial<TreeOfTheDay> = {}) {
    const environment = createTestEnvironment();
    const treeOfTheDay: TreeOfTheDay = {
      day: '2027-01-04',
      resetsAt: '2027-01-05T00:00:00Z',
      winner: null,
      candidates: [OAK],
      votedTreeId: null,
      ...fields,
    };
    environment.server.on('get', '/tree-of-the-day', () => treeOfTheDay);
    await renderApp({ environment, path: '/community' });
    await screen.findByText('3 votes');
    return { ...environment, treeOfTheDay };
  }

  it('shows the winner with its guardian and votes', async () => {
    const guardian = { id: 'user-lena', displayName: 'Lena' };

    await openTreeOfTheDay({ winner: { ...MAPLE, guardian, voteCount: 64 } });

    const name = 'Yesterday’s winner, Norway maple, Guarded by Lena, 64 votes';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('keeps Vote enabled after a vote and shows the refusal', async () => {
    const { server } = await openTreeOfTheDay({ votedTreeId: 'tree-other' });
    server.on('post', '/votes', () => {
      throw new Refusal(409, 'ALREADY_VOTED');
    });

    await pressButton('Vote for English oak');

    expect(await screen.findByText('Already voted today')).toBeOnTheScreen();
  });

  it('updates a count from a live event', async () => {
    const { server } = await openTreeOfTheDay();

    act(() => server.publishEvent({ type: 'votesChanged', treeId: OAK.treeId, voteCount: 9 }));

    expect(await screen.findByText('9 votes')).toBeOnTheScreen();
  });

  it('adds a tree that a live vote makes a candidate', async () => {
    const { server, treeOfTheDay } = await openTreeOfTheDay();
    treeOfTheDay.candidates = [MAPLE, OAK];

    act(() => server.publishEvent({ type: 'votesChanged', treeId: MAPLE.treeId, voteCount: 4 }));

    expect(await screen.findByText('Norway maple')).toBeOnTheScreen();
  });
});
