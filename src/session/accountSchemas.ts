import { z } from 'zod';

import { countCodePoints } from '@/utils/countCodePoints';

export const SIGN_IN_CODE_LENGTH = 6;
const INVITE_CODE_LENGTH = 8;
export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };

const INVITE_CODE_PATTERN = new RegExp(`^[2-9A-HJ-NP-Z]{${INVITE_CODE_LENGTH}}$`);

/** Keeps the digits of typed or pasted text, such as `048 213`, with leading zeros. */
export function normaliseSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

function normaliseInviteCode(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

/** Accepts addresses in any script. The server makes the full check. */
export function createEmailSchema(message: string) {
  return z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, message);
}

export function createDisplayNameSchema(message: string) {
  return z
    .string()
    .trim()
    .refine((name) => {
      const length = countCodePoints(name);
      return length >= DISPLAY_NAME_LENGTH.min && length <= DISPLAY_NAME_LENGTH.max;
    }, message);
}

export function createInviteCodeSchema(message: string, { isOptional = false } = {}) {
  return z
    .string()
    .overwrite(normaliseInviteCode)
    .refine((code) => (isOptional && code === '') || INVITE_CODE_PATTERN.test(code), message);
}
