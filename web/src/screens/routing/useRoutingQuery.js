import {useEffect, useState} from 'react';
import {emitEvent} from '../../store/session';
import useSessionStore from '../../store/useSessionStore';

/** Returns whether the bridge holds the whole routing of a console that answers. */
export function useIsSynced() {
  return useSessionStore(
    state => state.isOnline && state.status?.consoleState === 'connected',
  );
}

/**
 * Returns the answer to the `routing` event `payload`, or undefined until it comes. It asks
 * again when `graph` or the connection changes, and asks nothing for a null `payload`.
 */
export default function useRoutingQuery(payload, graph) {
  const isSynced = useIsSynced();
  const key = JSON.stringify(payload);
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    const query = JSON.parse(key);
    let isCurrent = true;
    if (query) {
      emitEvent('routing', query).then(
        result => isCurrent && setAnswer({key, result}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [key, graph, isSynced]);

  return answer.key === key ? answer.result : undefined;
}

/** Returns the legal sources of `destinationId`, each `{sourceId, path, value}`, or undefined until they are known. */
export function useLegalSources(destinationId, graph) {
  const payload = destinationId ? {action: 'listSources', destinationId} : null;
  return useRoutingQuery(payload, graph)?.sources;
}
