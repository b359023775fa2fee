import type { ColorName } from './colors';

/** For each meaning: a solid fill, a pale background, and text that is legible on that background. */
export const tones = {
  primary: { fill: 'primary', tint: 'inset', text: 'primary' },
  reward: { fill: 'reward', tint: 'rewardTint', text: 'rewardText' },
  report: { fill: 'report', tint: 'reportTint', text: 'reportText' },
  planting: { fill: 'planting', tint: 'plantingTint', text: 'plantingText' },
  error: { fill: 'error', tint: 'errorTint', text: 'error' },
  info: { fill: 'info', tint: 'infoTint', text: 'info' },
  neutral: { fill: 'muted', tint: 'inset', text: 'muted' },
} as const satisfies Record<string, Record<'fill' | 'tint' | 'text', ColorName>>;

export type Tone = keyof typeof tones;
