import {useState} from 'react';

/** Tracks a user's asynchronous action. `run` never rejects: a failure lands in `error`. */
export function useAction(action) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
    } finally {
      setIsPending(false);
    }
  }

  return {run, isPending, error, clearError: () => setError(null)};
}
