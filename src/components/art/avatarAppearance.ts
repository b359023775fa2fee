import badger from '@iconify-icons/fluent-emoji-flat/badger';
import bear from '@iconify-icons/fluent-emoji-flat/bear';
import beaver from '@iconify-icons/fluent-emoji-flat/beaver';
import butterfly from '@iconify-icons/fluent-emoji-flat/butterfly';
import chipmunk from '@iconify-icons/fluent-emoji-flat/chipmunk';
import deer from '@iconify-icons/fluent-emoji-flat/deer';
import duck from '@iconify-icons/fluent-emoji-flat/duck';
import fox from '@iconify-icons/fluent-emoji-flat/fox';
import frog from '@iconify-icons/fluent-emoji-flat/frog';
import hedgehog from '@iconify-icons/fluent-emoji-flat/hedgehog';
import honeybee from '@iconify-icons/fluent-emoji-flat/honeybee';
import ladyBeetle from '@iconify-icons/fluent-emoji-flat/lady-beetle';
import otter from '@iconify-icons/fluent-emoji-flat/otter';
import owl from '@iconify-icons/fluent-emoji-flat/owl';
import rabbitFace from '@iconify-icons/fluent-emoji-flat/rabbit-face';
import raccoon from '@iconify-icons/fluent-emoji-flat/raccoon';

import AVATAR_TINTS from '@assets/art/avatar-tints.json';

import type { FluentEmojiIcon } from './FluentEmoji';

// Reordering or resizing this list or AVATAR_TINTS changes every user's avatar.
const AVATAR_ICONS = [
  badger,
  bear,
  beaver,
  butterfly,
  chipmunk,
  deer,
  duck,
  fox,
  frog,
  hedgehog,
  honeybee,
  ladyBeetle,
  otter,
  owl,
  rabbitFace,
  raccoon,
];

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 2_147_483_647;

function hashString(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

function selectByHash<Item>(items: readonly Item[], hash: number): Item {
  return items[hash % items.length] as Item;
}

/** The two list lengths are coprime, so one hash reaches every combination of icon and tint. */
export function getAvatarAppearance(userId: string): { icon: FluentEmojiIcon; tint: string } {
  const hash = hashString(userId);
  return { icon: selectByHash(AVATAR_ICONS, hash), tint: selectByHash(AVATAR_TINTS, hash) };
}
