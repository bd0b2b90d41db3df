import { createHmac, randomInt } from 'node:crypto';
import type { Context } from '../../context.ts';

/** Keyed, so that a copy of the database is not enough to test guesses of a short code. */
export function hashSecret({ settings }: Context, purpose: 'code' | 'refresh' | 'rotation', secret: string): string {
  return createHmac('sha256', settings.signingSecret).update(`${purpose}:${secret}`).digest('base64url');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Groups of four characters, for reading from an e-mail. */
export function formatCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
