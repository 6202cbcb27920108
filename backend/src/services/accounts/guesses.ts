import type { Context } from '../../context';
import { forgetAttempts, limitFailures } from '../attempts';

type Guesses = 'wrong passwords' | 'wrong reset codes' | 'wrong invitation codes';

const perAccount = (what: Guesses) => ({ what, most: 20, minutes: 15 });

// Loose enough for a clubhouse of fumbling thumbs; it stops one password being tried on every account.
const perNetwork = (what: Guesses) => ({ what: `${what} from this network`, most: 300, minutes: 15 });

export const limitGuesses = <Result>(
  context: Context,
  what: Guesses,
  { account, network }: { account: string; network: string },
  guess: () => Promise<Result>,
) =>
  limitFailures(context, perNetwork(what), network, () =>
    limitFailures(context, perAccount(what), account, guess),
  );

export const forgetGuesses = (context: Context, what: Guesses, account: string) =>
  forgetAttempts(context, perAccount(what), account);
