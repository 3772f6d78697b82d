import redoIcon from '@material-design-icons/svg/filled/redo.svg?raw';
import undoIcon from '@material-design-icons/svg/filled/undo.svg?raw';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton';
import useCanWrite from '../../hooks/useCanWrite';
import useShortcut from '../../hooks/useShortcut';
import useValue from '../../hooks/useValue';
import request from '../../store/request';

/** Returns 'undo' for Ctrl+Z or Cmd+Z, 'redo' with Shift or for Ctrl+Y, else undefined. */
function getShortcutAction({key, ctrlKey, metaKey, shiftKey}) {
  if ((ctrlKey || metaKey) && key.toLowerCase() === 'z') {
    return shiftKey ? 'redo' : 'undo';
  }
  return ctrlKey && key === 'y' ? 'redo' : undefined;
}

/** Undo and redo of this engineer's own gestures, with their keyboard shortcuts. */
export default function HistoryButtons() {
  const {t} = useTranslation('engineer');
  const canWrite = useCanWrite();
  const isAvailable = {
    undo: useValue('history.canUndo') && canWrite,
    redo: useValue('history.canRedo') && canWrite,
  };

  useShortcut(event => {
    const action = getShortcutAction(event);
    if (isAvailable[action]) {
      event.preventDefault();
      request('history', {action});
    }
  });

  return Object.entries({undo: undoIcon, redo: redoIcon}).map(
    ([action, icon]) => (
      <IconButton
        key={action}
        icon={icon}
        label={t(`header.${action}`)}
        disabled={!isAvailable[action]}
        onClick={() => request('history', {action})}
      />
    ),
  );
}
