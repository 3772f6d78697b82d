import flagIcon from '@material-design-icons/svg/filled/flag.svg?raw';
import listIcon from '@material-design-icons/svg/filled/format_list_bulleted.svg?raw';
import optionsIcon from '@material-design-icons/svg/filled/settings.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ScreenFrame from '../../components/ScreenFrame';
import Tabs from '../../components/Tabs';
import useCanWrite from '../../hooks/useCanWrite';
import useMediaQuery, {NARROW_SCREEN} from '../../hooks/useMediaQuery';
import useProfile from '../../hooks/useProfile';
import useView from '../../hooks/useView';
import {getValue} from '../../store/pathStore';
import {showToast} from '../../store/useNoticeStore';
import {sendAction} from './actions';
import styles from './Recorder.module.css';
import GoToSheet from './sheets/GoToSheet';
import LocatorsSheet from './sheets/LocatorsSheet';
import MarkerNameSheet from './sheets/MarkerNameSheet';
import MarkersSheet from './sheets/MarkersSheet';
import OptionsSheet from './sheets/OptionsSheet';
import RecordSheet from './sheets/RecordSheet';
import Timeline from './timeline/Timeline';
import TransportPanel from './transport/TransportPanel';
import useDawShortcuts from './useDawShortcuts';
import useMarkers from './useMarkers';
import useTrackPage from './useTrackPage';

/** The timeline, the transport and their sheets. */
export default function Recorder() {
  const {t} = useTranslation('daw');
  const {capabilities} = useProfile();
  const canWrite = useCanWrite();
  const isNarrow = useMediaQuery(NARROW_SCREEN);
  const page = useTrackPage();
  const markers = useMarkers();
  const [sheetName, setSheetName] = useState(null);
  const [addedMarker, setAddedMarker] = useState(null);
  const closeSheet = () => setSheetName(null);

  function pressRecord() {
    if (getValue('transport.state') === 'recording') {
      sendAction('recordExit');
    } else {
      setSheetName('record');
    }
  }

  async function addMarker() {
    const {error, time} = await sendAction('addMarker');
    if (!error) {
      const action = capabilities.markerNames && {
        label: t('markers.nameIt'),
        onClick: () => setAddedMarker({time, name: ''}),
      };
      showToast(t('markers.added'), {action});
    }
  }

  useView(capabilities.meters ? 'tracks' : '', page.trackIds);
  useDawShortcuts({markers, pressRecord, addMarker});

  const toolbar = (
    <>
      {page.tabs.length > 1 && (
        <Tabs
          label={t('pages')}
          tabs={page.tabs}
          selectedId={page.number}
          onSelect={page.select}
        />
      )}
      <Button
        icon={flagIcon}
        aria-label={t('markers.add')}
        disabled={!canWrite}
        onClick={addMarker}>
        {!isNarrow && t('markers.add')}
      </Button>
      <IconButton
        icon={listIcon}
        label={t('markers.title')}
        onClick={() => setSheetName('markers')}
      />
      <IconButton
        icon={optionsIcon}
        label={t('options.title')}
        onClick={() => setSheetName('options')}
      />
    </>
  );

  return (
    <ScreenFrame title={t('title')} toolbar={toolbar}>
      <div className={styles.recorder}>
        <Timeline
          trackIds={page.trackIds}
          markers={markers}
          onOpenOptions={() => setSheetName('options')}
        />
        <TransportPanel onRecord={pressRecord} onOpenSheet={setSheetName} />
      </div>
      {sheetName === 'record' && <RecordSheet onClose={closeSheet} />}
      {sheetName === 'goTo' && <GoToSheet onClose={closeSheet} />}
      {sheetName === 'locators' && <LocatorsSheet onClose={closeSheet} />}
      {sheetName === 'options' && <OptionsSheet onClose={closeSheet} />}
      {sheetName === 'markers' && (
        <MarkersSheet
          markers={markers}
          onAdd={addMarker}
          onClose={closeSheet}
        />
      )}
      {addedMarker && (
        <MarkerNameSheet
          marker={addedMarker}
          onClose={() => setAddedMarker(null)}
        />
      )}
    </ScreenFrame>
  );
}
