import editIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import flagIcon from '@material-design-icons/svg/filled/flag.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import TextField from '../../../components/TextField';
import useCanWrite from '../../../hooks/useCanWrite';
import {useCapability} from '../../../hooks/useProfile';
import useValue from '../../../hooks/useValue';
import BottomSheet from '../../../modals/BottomSheet';
import {askConfirmation} from '../../../store/useNoticeStore';
import {locateTo, sendAction} from '../actions';
import {formatTime} from '../time';
import MarkerNameSheet from './MarkerNameSheet';
import styles from './sheets.module.css';

const ROWS_PER_PAGE = 50;
const MAX_COUNT_WITHOUT_SEARCH = 12;

/** Lists `markers`, to go to, rename or delete one. */
export default function MarkersSheet({markers, onAdd, onClose}) {
  const {t} = useTranslation('daw');
  const status = useValue('markers.status');
  const hasNames = useCapability('markerNames');
  const canWrite = useCanWrite();
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const [renamedMarker, setRenamedMarker] = useState(null);
  const matches = markers.filter(({label}) =>
    label.toLowerCase().includes(query.trim().toLowerCase()),
  );

  async function goToMarker({seconds}) {
    if (!(await locateTo(seconds)).error) {
      onClose();
    }
  }

  async function deleteMarker({time, label}) {
    const isConfirmed = await askConfirmation({
      title: t('markers.deleteTitle', {name: label}),
      message: t('markers.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendAction('deleteMarker', {time});
    }
  }

  function renderRow(marker) {
    const hasTime = marker.seconds !== undefined;
    const renameItem = {
      label: t('actions.rename'),
      icon: editIcon,
      onClick: () => setRenamedMarker(marker),
    };
    return (
      <ListRow
        key={marker.time}
        title={marker.label}
        subtitle={
          hasTime ? formatTime(marker.seconds) : t('markers.timeUnknown')
        }
        leading={<Icon svg={flagIcon} className={styles.text} />}
        isDisabled={!canWrite || !hasTime}
        menuItems={hasNames ? [renameItem] : []}
        onClick={() => goToMarker(marker)}
        onDelete={() => deleteMarker(marker)}
      />
    );
  }

  return (
    <BottomSheet
      title={t('markers.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            isPill
            disabled={!canWrite}
            onClick={() => sendAction('reloadMarkers')}>
            {t('markers.reload')}
          </Button>
          <Button isPill variant="primary" disabled={!canWrite} onClick={onAdd}>
            {t('markers.add')}
          </Button>
        </>
      }>
      {(markers.length > MAX_COUNT_WITHOUT_SEARCH || query) && (
        <TextField
          type="search"
          label={t('markers.search')}
          hint={matches.length === 0 && t('markers.noMatch')}
          value={query}
          onChange={setQuery}
        />
      )}
      {status === 'complete' && markers.length === 0 && (
        <EmptyState
          icon={flagIcon}
          title={t('markers.emptyTitle')}
          message={t('markers.emptyMessage')}
        />
      )}
      <div className={styles.list}>
        <ul>{matches.slice(0, rowCount).map(renderRow)}</ul>
        {matches.length > rowCount && (
          <Button onClick={() => setRowCount(rowCount + ROWS_PER_PAGE)}>
            {t('markers.showMore')}
          </Button>
        )}
      </div>
      {status !== 'complete' && (
        <p role="status" className={styles.hint}>
          {t(`markers.${status}`)}
        </p>
      )}
      {renamedMarker && (
        <MarkerNameSheet
          marker={renamedMarker}
          onClose={() => setRenamedMarker(null)}
        />
      )}
    </BottomSheet>
  );
}
