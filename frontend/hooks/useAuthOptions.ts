import { useQuery } from '@tanstack/react-query';
import type { AuthOptions } from '@bowls/domain/accounts';
import { api } from '@/services/api';

/** What the server's operator has set up: sign-in providers, and email. */
export const useAuthOptions = () =>
  useQuery({ queryKey: ['authOptions'], queryFn: () => api.get<AuthOptions>('/auth/options') });
