import editIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import mutedIcon from '@material-design-icons/svg/filled/volume_off.svg?raw';
import audibleIcon from '@material-design-icons/svg/filled/volume_up.svg?raw';
import {useState} from 'react';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import NamePromptSheet from '../../modals/NamePromptSheet';
import {toSetRequest} from '../../store/gesture';
import request from '../../store/request';
import {MAX_CHANNEL_NAME_LENGTH} from '../../utils/channels';
import classNames from '../../utils/classNames';
import styles from './MuteGroupRow.module.css';
import useMemberNames from './useMemberNames';
import useMuteGroup from './useMuteGroup';
import {t} from './text';

/** A mute group with its channels: a tap switches it, and its pencil renames it. */
export default function MuteGroupRow({number}) {
  const {control, name, customName} = useMuteGroup(number);
  const memberNames = useMemberNames('muteGroupIds', number);
  const [isRenaming, setIsRenaming] = useState(false);
  const isOn = Boolean(control.value);
  const renameLabel = t('muteGroups.rename', {name});

  return (
    <li className={styles.row}>
      <button
        type="button"
        aria-label={t('muteGroups.toggle', {name})}
        aria-pressed={isOn}
        disabled={control.isDisabled}
        className={styles.toggle}
        onClick={() => control.set(!isOn)}>
        <Icon svg={isOn ? mutedIcon : audibleIcon} className={styles.icon} />
        <strong className="truncate">{name}</strong>
        <span className={classNames(styles.members, 'truncate')}>
          {memberNames.join(', ') || t('muteGroups.noMembers')}
        </span>
      </button>
      <IconButton
        variant="plain"
        icon={editIcon}
        label={renameLabel}
        onClick={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <NamePromptSheet
          title={renameLabel}
          initialName={customName}
          maxLength={MAX_CHANNEL_NAME_LENGTH}
          isOptional
          onSubmit={newName =>
            request(...toSetRequest(`muteGroups.${number}.name`, newName), {
              isSilent: true,
            })
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </li>
  );
}
