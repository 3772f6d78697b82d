import previousIcon from '@material-design-icons/svg/filled/chevron_left.svg?raw';
import nextIcon from '@material-design-icons/svg/filled/chevron_right.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChannelChip, ChipGrid} from '../../components/Chip';
import IconButton from '../../components/IconButton';
import useChannel from '../../hooks/useChannel';
import useProfile from '../../hooks/useProfile';
import BottomSheet from '../../modals/BottomSheet';
import classNames from '../../utils/classNames';
import {findAdjacentIds, listSiblingIds} from './channelPages';
import styles from './ChannelStepper.module.css';

/** The channel's name in its colour, between steps to its neighbours. The name opens the whole section. */
export default function ChannelStepper({channelId, onSelect}) {
  const {t} = useTranslation('channel');
  const profile = useProfile();
  const {name, label, colour, isNamed, section} = useChannel(channelId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [previousId, nextId] = findAdjacentIds(profile, channelId);
  const title = isNamed ? t('nameWithLabel', {name, label}) : name;

  function pickChannel(id) {
    setIsPickerOpen(false);
    onSelect(id);
  }

  return (
    <div className={styles.stepper} style={{background: colour}}>
      <IconButton
        variant="plain"
        icon={previousIcon}
        label={t('previous')}
        disabled={!previousId}
        onClick={() => onSelect(previousId)}
      />
      <button
        type="button"
        aria-label={t('choose', {name: title})}
        disabled={!previousId && !nextId}
        className={classNames(styles.name, 'truncate')}
        onClick={() => setIsPickerOpen(true)}>
        {title}
      </button>
      <IconButton
        variant="plain"
        icon={nextIcon}
        label={t('next')}
        disabled={!nextId}
        onClick={() => onSelect(nextId)}
      />
      {isPickerOpen && (
        <BottomSheet
          isWide
          title={t(`sections.${section}`)}
          onClose={() => setIsPickerOpen(false)}>
          <ChipGrid>
            {listSiblingIds(profile, channelId).map(id => (
              <ChannelChip
                key={id}
                channelId={id}
                isPressed={id === channelId}
                onClick={() => pickChannel(id)}
              />
            ))}
          </ChipGrid>
        </BottomSheet>
      )}
    </div>
  );
}
