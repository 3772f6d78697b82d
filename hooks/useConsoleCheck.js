import {useEffect} from 'react';
import {useAction} from './useAction';
import {usePolling} from './usePolling';
import {useQuery} from './useQuery';
import {useServices} from './useServices';

const PROGRESS_INTERVAL_MS = 400;

/** Follows the server's console check, and ends it when the caller unmounts. */
export function useConsoleCheck() {
  const {api} = useServices().bridge;
  const query = useQuery(api.getConsoleCheck);
  usePolling(query.reload, PROGRESS_INTERVAL_MS);

  useEffect(
    () => () => {
      // If the server is down, its check has ended with it.
      api.stopConsoleCheck().catch(() => {});
    },
    [api],
  );

  const start = useAction(async () => {
    await api.startConsoleCheck();
    await query.reload();
  });

  return {query, start};
}
