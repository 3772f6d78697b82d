import useCanWrite from '../../hooks/useCanWrite';
import useShortcut from '../../hooks/useShortcut';
import {getValue} from '../../store/pathStore';
import {
  getPlayheadSeconds,
  locateForRetake,
  locateTo,
  sendAction,
} from './actions';
import {zoomIn, zoomOut} from './timeline/viewStore';
import useRegion from './useRegion';

/** A marker this near before or after the playhead counts as the one it is on. */
const BEFORE_MARGIN_SECONDS = 1;
const AFTER_MARGIN_SECONDS = 0.05;

/** Each command's `KeyboardEvent.key` values in lower case, and the label of its key. */
export const SHORTCUTS = [
  {command: 'togglePlay', keys: [' '], label: 'Space'},
  {command: 'record', keys: ['r'], label: 'R'},
  {command: 'retake', keys: ['t'], label: 'T'},
  {command: 'toStart', keys: ['home'], label: 'Home'},
  {command: 'addMarker', keys: ['m'], label: 'M'},
  {command: 'previousMarker', keys: [','], label: ','},
  {command: 'nextMarker', keys: ['.'], label: '.'},
  {command: 'loop', keys: ['l'], label: 'L'},
  {command: 'punch', keys: ['p'], label: 'P'},
  {command: 'zoomIn', keys: ['+', '='], label: '+'},
  {command: 'zoomOut', keys: ['-'], label: '−'},
];

function togglePlay() {
  sendAction(getValue('transport.state') === 'stopped' ? 'play' : 'stop');
}

/** Binds `SHORTCUTS` while the DAW screen is open. */
export default function useDawShortcuts({markers, pressRecord, addMarker}) {
  const canWrite = useCanWrite();
  const loop = useRegion('loop');
  const punch = useRegion('punch');

  function locateToPreviousMarker() {
    const limit = getPlayheadSeconds() - BEFORE_MARGIN_SECONDS;
    locateTo(
      markers.filter(({seconds}) => seconds < limit).pop()?.seconds ?? 0,
    );
  }

  function locateToNextMarker() {
    const limit = (getPlayheadSeconds() ?? -1) + AFTER_MARGIN_SECONDS;
    const next = markers.find(({seconds}) => seconds > limit);
    if (next) {
      locateTo(next.seconds);
    }
  }

  const commands = {
    togglePlay,
    record: canWrite && pressRecord,
    retake: locateForRetake,
    toStart: () => locateTo(0),
    addMarker,
    previousMarker: locateToPreviousMarker,
    nextMarker: locateToNextMarker,
    loop: !loop.isDisabled && loop.toggle,
    punch: !punch.isDisabled && punch.toggle,
    zoomIn,
    zoomOut,
  };

  useShortcut(event => {
    const key = event.key.toLowerCase();
    const shortcut = SHORTCUTS.find(({keys}) => keys.includes(key));
    if (shortcut && !event.ctrlKey && !event.metaKey && !event.altKey) {
      // Space must not also press the button that has the focus.
      event.preventDefault();
      if (!event.repeat && commands[shortcut.command]) {
        commands[shortcut.command]();
      }
    }
  });
}
