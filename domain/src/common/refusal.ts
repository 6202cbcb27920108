export type RefusalKind =
  'signedOut' | 'forbidden' | 'missing' | 'conflict' | 'tooLarge' | 'rule' | 'tooFast' | 'unavailable';

export interface RefusalDetails {
  /** Messages by form field, so that a screen can show each beside its box. */
  fields?: Record<string, string>;
  [other: string]: unknown;
}

/** A "no" whose message is fit to show to a bowler. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    message: string,
    readonly details?: RefusalDetails,
  ) {
    super(message);
  }
}

export const brokenRule = (code: string, message: string, field?: string) =>
  new Refusal('rule', code, message, field ? { fields: { [field]: message } } : undefined);

export const conflict = (code: string, message: string, details?: RefusalDetails) =>
  new Refusal('conflict', code, message, details);

export const missing = (thing: string) =>
  new Refusal('missing', 'not_found', `That ${thing} can't be found. It may have been deleted.`);

export const forbidden = () => new Refusal('forbidden', 'forbidden', "You can't change this");

/** Call only for a write that changes something: repeating a save is never stale. */
export function refuseIfStale(sent: number | undefined, stored: number) {
  if (sent !== undefined && sent !== stored) {
    throw conflict('stale', 'Someone else has just changed this. Check their change, then save again.');
  }
}

/** A field that may be left out of a change, but not out of something new. */
export function required<Value>(value: Value | undefined | null, field: string, message: string): Value {
  if (value === undefined || value === null) throw brokenRule('invalid', message, field);
  return value;
}
