import {useState} from 'react';
import useRegion from '../useRegion';

/** `useRegion`, whose `range` follows `preview(range)` locally until `commit(range)` has written it. */
export default function useEditableRegion(id) {
  const region = useRegion(id);
  const [draft, setDraft] = useState(null);

  async function commit(range) {
    setDraft(range);
    await region.saveRange(range);
    setDraft(current => (current === range ? null : current));
  }

  return {...region, range: draft ?? region.range, preview: setDraft, commit};
}
