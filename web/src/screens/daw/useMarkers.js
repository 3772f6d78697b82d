import {startTransition, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useValues from '../../hooks/useValues';
import {emitEvent} from '../../store/session';
import useSessionStore from '../../store/useSessionStore';
import {convertToSeconds} from './time';

const CHECK_INTERVAL_MS = 5000;

/**
 * Returns the song's markers in time order, each `{time, name, label, seconds}`;
 * `seconds` is undefined while the sample rate is unknown. While it is mounted,
 * the bridge also looks for markers that were added on the console's panel.
 */
export default function useMarkers() {
  const {t} = useTranslation('daw');
  const [revision, sampleRate] = useValues([
    'markers.revision',
    'transport.sampleRate',
  ]);
  const snapshotCount = useSessionStore(state => state.snapshotCount);
  const isConnected = useSessionStore(
    state => state.status?.consoleState === 'connected',
  );
  const [markers, setMarkers] = useState([]);

  // Responses keep the order of their requests, so the last one is the newest.
  useEffect(() => {
    emitEvent('transport', {action: 'listMarkers'}).then(
      result =>
        result.markers && startTransition(() => setMarkers(result.markers)),
    );
  }, [revision, snapshotCount]);

  useEffect(() => {
    const checkMarkers = () =>
      isConnected && emitEvent('transport', {action: 'checkMarkers'});
    checkMarkers();
    const timer = setInterval(checkMarkers, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnected]);

  return useMemo(() => {
    // One translation serves 1,000 markers.
    const unnamed = t('markers.unnamed', {number: '#'});
    return markers.map((marker, index) => ({
      ...marker,
      label: marker.name || unnamed.replace('#', index + 1),
      seconds: convertToSeconds(marker.time, sampleRate),
    }));
  }, [markers, sampleRate, t]);
}
