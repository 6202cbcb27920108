import {
  type Subscription,
  deleteSubscription,
  insertSubscription,
} from '../../database/notices/subscriptions';
import type { Write } from '../transact';

export async function setSubscribed(write: Write, subscription: Subscription, subscribed: boolean) {
  await (subscribed ? insertSubscription : deleteSubscription)(write.db, subscription);
  write.signal({ type: 'account', userId: subscription.userId });
}
