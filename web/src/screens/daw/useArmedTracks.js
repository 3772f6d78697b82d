import useProfile from '../../hooks/useProfile';
import useValues from '../../hooks/useValues';
import {describeChannel, listChannelIds} from '../../utils/channels';

const FIELDS = ['status', 'activeVTrack', 'name', 'colour'];

/**
 * Returns the `tracks` that are known to be armed, each `describeChannel` with
 * `id` and `vTrack`. `isComplete` is false where others may be armed too.
 */
export default function useArmedTracks() {
  const profile = useProfile();
  const trackIds = listChannelIds(profile, 'tracks');
  const values = useValues(
    trackIds.flatMap(id => FIELDS.map(field => `${id}.${field}`)),
  );
  const tracks = trackIds.map((id, index) => {
    const [status, vTrack] = values.slice(index * FIELDS.length);
    return {id, status, vTrack};
  });
  return {
    tracks: tracks
      .filter(track => track.status === 'record')
      .map(track => ({...track, ...describeChannel(track.id)})),
    isComplete:
      Boolean(profile.capabilities.readBack) &&
      tracks.length > 0 &&
      tracks.every(track => track.status),
  };
}
