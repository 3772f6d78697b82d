import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Chip, {ChipGrid} from '../../components/Chip';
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

function MeChip({channelId, isSelected, onClick}) {
  const {t} = useTranslation('musician');
  const {name, label, colour} = useChannel(channelId);
  const trackId = isSelected && findRecordTrackId(channelId);
  return (
    <Chip
      title={name}
      detail={
        trackId
          ? t('select.withTrack', {track: describeChannel(trackId).label})
          : label
      }
      colour={colour}
      isPressed={isSelected}
      onClick={onClick}
    />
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
      <ChipGrid>
        {shownIds.map(channelId => (
          <MeChip
            key={channelId}
            channelId={channelId}
            isSelected={selectedIds.includes(channelId)}
            onClick={() => toggleChannel(channelId)}
          />
        ))}
      </ChipGrid>
      {shownIds.length < channelIds.length && (
        <Button variant="plain" onClick={() => setShowsAll(true)}>
          {t('select.showAll')}
        </Button>
      )}
    </div>
  );
}
