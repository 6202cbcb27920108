import { useQuery } from '@tanstack/react-query';
import type { User } from '@bowls/domain/accounts';
import { api } from '@/services/api';

/** Every query whose key starts with "me" is fetched again when the server says that the account has changed. */
export const useMe = () =>
  useQuery({ queryKey: ['me'], queryFn: () => api.get<User>('/me'), staleTime: 60_000 });
