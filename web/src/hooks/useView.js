import {useEffect} from 'react';
import {emitEvent} from '../store/session';
import useSessionStore from '../store/useSessionStore';

/**
 * Tells the bridge what the screen shows while it is mounted: it meters
 * `section` ('' for none) and reads `channelIds` first.
 */
export default function useView(section, channelIds) {
  const snapshotCount = useSessionStore(state => state.snapshotCount);
  const channelList = channelIds.join(' ');

  useEffect(() => {
    emitEvent('view', {
      section,
      channelIds: channelList ? channelList.split(' ') : [],
    });
  }, [section, channelList, snapshotCount]);

  useEffect(
    () => () => {
      emitEvent('view', {section: '', channelIds: []});
    },
    [],
  );
}
