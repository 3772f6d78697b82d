import editIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Digits from '../../../components/Digits';
import Icon from '../../../components/Icon';
import TimePromptSheet from '../sheets/TimePromptSheet';
import {formatTime} from '../time';
import styles from './Region.module.css';

/** A region's name and times, which open a sheet for typing them. */
export default function RegionHeader({region}) {
  const {t} = useTranslation('daw');
  const [isEditing, setIsEditing] = useState(false);
  const {range} = region;
  const name = t(`regions.${region.id}`);

  return (
    <>
      <button
        type="button"
        title={t('regions.edit', {name})}
        disabled={region.isDisabled}
        className={styles.header}
        onClick={() => setIsEditing(true)}>
        <span className={styles.headerText}>
          <strong>{name}</strong>{' '}
          <Digits className={styles.times}>
            {range
              ? `${formatTime(range.startSeconds)} – ${formatTime(range.endSeconds)}`
              : t('regions.notSet')}
          </Digits>
        </span>
        <Icon svg={editIcon} size={16} />
      </button>
      {isEditing && (
        <TimePromptSheet
          title={name}
          fields={[
            {label: t('regions.start', {name}), seconds: range?.startSeconds},
            {label: t('regions.end', {name}), seconds: range?.endSeconds},
          ]}
          onSubmit={([startSeconds, endSeconds]) =>
            region.saveRange({startSeconds, endSeconds}, {isSilent: true})
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
