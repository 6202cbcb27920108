import type { User } from '@bowls/domain/accounts';
import type { Context } from '../../context';
import { getUser } from '../../database/accounts/users';
import { subscriptionsOf } from '../../database/notices/subscriptions';

export async function profileOf({ db }: Pick<Context, 'db'>, userId: string): Promise<User> {
  const { id, displayName, email, passwordHash, pushOptIn } = await getUser(db, userId);
  const follows = (await subscriptionsOf(db, userId)).filter(({ kind }) => kind === 'club');
  return {
    id,
    displayName,
    email,
    hasPassword: passwordHash !== null,
    pushOptIn: pushOptIn === 1,
    followedClubIds: follows.map(({ targetId }) => targetId),
  };
}
