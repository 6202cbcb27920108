import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from './failure';

export const newQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // A copy never expires by age: an old draw is better than none on a green with no signal.
      queries: { gcTime: Infinity, retry: (failures, error) => failures < 1 && !isRefusal(error) },
      // An offline write is refused at once, not queued to surprise someone later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
