import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

/** A keyed hash, so that a database dump cannot be searched for short codes or known addresses. */
export function computeSignature({ settings }: Context, ...values: string[]): string {
  return createHmac('sha256', settings.secret).update(JSON.stringify(values)).digest('base64url');
}
