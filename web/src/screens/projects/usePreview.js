import {useEffect, useState} from 'react';
import useValue from '../../hooks/useValue';
import {emitEvent} from '../../store/session';
import useSessionStore from '../../store/useSessionStore';

export const MIX_SCOPES = [
  'faders',
  'mutes',
  'eq',
  'dynamics',
  'sends',
  'effects',
];
/** Only a project holds these, and they are sent only on request. */
export const PROJECT_SCOPES = ['routing', 'vTracks'];

/**
 * Returns what recalling the scene, or without `sceneId` sending the open
 * project, would change in every scope: undefined while loading, or `{error}`.
 */
export default function usePreview(
  sceneId,
  {includesClaimedBuses, includesUnverifiedMutes},
) {
  const [preview, setPreview] = useState();
  const safeChannelIds = useValue('safeChannelIds');
  const consoleState = useSessionStore(
    state => state.isOnline && state.status?.consoleState,
  );

  useEffect(() => {
    let isCurrent = true;
    emitEvent(sceneId ? 'scene' : 'project', {
      action: 'preview',
      id: sceneId,
      scopes: [...MIX_SCOPES, ...PROJECT_SCOPES],
      includesClaimedBuses,
      includesUnverifiedMutes,
    }).then(result => isCurrent && setPreview(result));
    return () => {
      isCurrent = false;
    };
  }, [
    sceneId,
    includesClaimedBuses,
    includesUnverifiedMutes,
    safeChannelIds,
    consoleState,
  ]);

  return preview;
}
