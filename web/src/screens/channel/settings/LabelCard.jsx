import checkIcon from '@material-design-icons/svg/filled/check.svg?raw';
import editIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import useChannel from '../../../hooks/useChannel';
import useControl from '../../../hooks/useControl';
import useProfile from '../../../hooks/useProfile';
import NamePromptSheet from '../../../modals/NamePromptSheet';
import {toSetRequest} from '../../../store/gesture';
import request from '../../../store/request';
import {MAX_CHANNEL_NAME_LENGTH} from '../../../utils/channels';
import {channelColors} from '../../../utils/theme';
import {listSiblingIds} from '../channelPages';
import SectionNamesSheet from './SectionNamesSheet';
import styles from './SettingsTab.module.css';

/** A channel's name and colour. */
export default function LabelCard({channelId}) {
  const {t} = useTranslation('channel');
  const {name, colour, isNamed} = useChannel(channelId);
  const colourControl = useControl(`${channelId}.colour`);
  const [isRenaming, setIsRenaming] = useState(false);
  const [isNamingAll, setIsNamingAll] = useState(false);
  const siblingIds = listSiblingIds(useProfile(), channelId);
  const nameAllButton = siblingIds.length > 1 && (
    <Button
      variant="plain"
      disabled={colourControl.isDisabled}
      className={styles.nameAll}
      onClick={() => setIsNamingAll(true)}>
      {t('label.nameAll')}
    </Button>
  );

  return (
    <Card
      title={t('label.title')}
      action={nameAllButton}
      className={styles.wide}>
      <button
        type="button"
        aria-label={t('label.rename', {name})}
        disabled={colourControl.isDisabled}
        className={styles.name}
        onClick={() => setIsRenaming(true)}>
        <span className="truncate">{name}</span>
        <Icon svg={editIcon} size={20} />
      </button>
      <div
        role="group"
        aria-label={t('label.colour')}
        className={styles.swatches}>
        {channelColors.map((swatch, index) => (
          <button
            key={swatch}
            type="button"
            aria-label={t(`label.colours.${index}`)}
            aria-pressed={swatch === colour}
            disabled={colourControl.isDisabled}
            className={styles.swatch}
            style={{background: swatch}}
            onClick={() => colourControl.set(swatch)}>
            {swatch === colour && <Icon svg={checkIcon} size={22} />}
          </button>
        ))}
      </div>
      {isRenaming && (
        <NamePromptSheet
          isOptional
          title={t('label.rename', {name})}
          hint={t('label.hint', {maxLength: MAX_CHANNEL_NAME_LENGTH})}
          initialName={isNamed ? name : ''}
          maxLength={MAX_CHANNEL_NAME_LENGTH}
          onSubmit={newName =>
            request(...toSetRequest(`${channelId}.name`, newName), {
              isSilent: true,
            })
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
      {isNamingAll && (
        <SectionNamesSheet
          channelIds={siblingIds}
          initialId={channelId}
          onClose={() => setIsNamingAll(false)}
        />
      )}
    </Card>
  );
}
