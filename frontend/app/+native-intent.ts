import { RETURN_ADDRESSES } from '@bowls/domain/accounts';

/** Android gives a provider's answer to the router too, which must leave Sign in on screen to receive it. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.startsWith(RETURN_ADDRESSES.phone) ? null : path;
