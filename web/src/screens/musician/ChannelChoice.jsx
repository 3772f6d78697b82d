import checkIcon from '@material-design-icons/svg/filled/check.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Tabs from '../../components/Tabs';
import useChannel from '../../hooks/useChannel';
import useProfile from '../../hooks/useProfile';
import useValues from '../../hooks/useValues';
import {getValue} from '../../store/pathStore';
import {describeChannel, listChannelIds} from '../../utils/channels';
import styles from './ChannelChoice.module.css';

const SECTIONS = ['inputs', 'tracks'];

function findRecordTrackId(channelId) {
  const trackId = getValue(`${channelId}.recordTrack`);
  return trackId?.startsWith('tracks.') ? trackId : undefined;
}

function ChannelChip({channelId, isSelected, onClick}) {
  const {t} = useTranslation('musician');
  const {name, label, colour} = useChannel(channelId);
  const trackId = isSelected && findRecordTrackId(channelId);
  return (
    <button
      type="button"
      aria-pressed={isSelected}
      className={styles.chip}
      style={{'--channel-colour': colour}}
      onClick={onClick}>
      <strong className="truncate">{name}</strong>
      <span className={styles.label}>
        {trackId
          ? t('select.withTrack', {track: describeChannel(trackId).label})
          : label}
      </span>
      {isSelected && (
        <Icon svg={checkIcon} size={16} className={styles.check} />
      )}
    </button>
  );
}

/** Picks the "me" channels by name and colour. An input is picked together with the track that it records to. */
export default function ChannelChoice({selectedIds, onChange}) {
  const {t} = useTranslation('musician');
  const [section, setSection] = useState(SECTIONS[0]);
  const [showsAll, setShowsAll] = useState(false);
  const channelIds = listChannelIds(useProfile(), section);
  const names = useValues(channelIds.map(channelId => `${channelId}.name`));
  const shownIds =
    showsAll || !names.some(Boolean)
      ? channelIds
      : channelIds.filter(
          (id, index) => names[index] || selectedIds.includes(id),
        );

  function toggleChannel(channelId) {
    const toggledIds = [channelId, findRecordTrackId(channelId)].filter(
      Boolean,
    );
    const otherIds = selectedIds.filter(id => !toggledIds.includes(id));
    onChange(
      selectedIds.includes(channelId) ? otherIds : [...otherIds, ...toggledIds],
    );
  }

  return (
    <div className={styles.choice}>
      <Tabs
        label={t('select.channels')}
        tabs={SECTIONS.map(id => ({id, label: t(`sections.${id}`)}))}
        selectedId={section}
        onSelect={setSection}
      />
      <div className={styles.chips}>
        {shownIds.map(channelId => (
          <ChannelChip
            key={channelId}
            channelId={channelId}
            isSelected={selectedIds.includes(channelId)}
            onClick={() => toggleChannel(channelId)}
          />
        ))}
      </div>
      {shownIds.length < channelIds.length && (
        <Button variant="plain" onClick={() => setShowsAll(true)}>
          {t('select.showAll')}
        </Button>
      )}
    </div>
  );
}
