import type { RefusalDetails } from '@bowls/domain/common';

/** `refused` means that the server understood and said no; any other kind is worth trying again. */
type FailureKind = 'offline' | 'unreachable' | 'timeout' | 'server' | 'refused';

/** Why a call failed, with a message fit to show. */
export class Failure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly answer?: { status: number; code: string; details?: RefusalDetails },
  ) {
    super(message);
  }
}

export const refusedAs = (error: unknown, code: string): error is Failure =>
  error instanceof Failure && error.answer?.code === code;

export const isRefusal = (error: unknown) => error instanceof Failure && error.kind === 'refused';

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong.';
