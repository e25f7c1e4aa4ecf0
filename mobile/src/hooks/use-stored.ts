import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, notifyManager, QueryClient, useQuery } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  // The data is local, and goes stale only when a commit says so.
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
});
// The default waits for a timer, which can cost a frame between a tap and its result.
notifyManager.setScheduler(queueMicrotask);

/** For a costly read that is only a hint: it is made once for each visit to the screen. */
export const ONCE = { staleTime: 'static', gcTime: 0 } as const;

/** Reads from the database, and again after each commit while the screen is in view. */
export function useStored<Data>(key: readonly unknown[], load: () => Promise<Data>, options?: typeof ONCE) {
  return useQuery({
    queryKey: key,
    queryFn: load,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    ...options,
  });
}
