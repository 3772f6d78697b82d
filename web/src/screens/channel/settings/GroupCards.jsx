import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import Chip, {ChannelChip, ChipGrid} from '../../../components/Chip';
import useValue from '../../../hooks/useValue';
import {DCA_COUNT, MUTE_GROUP_COUNT} from '../../../utils/channels';
import {listNumbers} from '../../../utils/numbers';
import useMuteGroup from '../../mixer/useMuteGroup';
import Hint from '../Hint';
import styles from './SettingsTab.module.css';
import useMembership from './useMembership';

function DcaChip({channelId, number}) {
  const membership = useMembership(`${channelId}.dcaIds`, number);
  return <ChannelChip channelId={`dcas.${number}`} {...membership} />;
}

function MuteGroupChip({channelId, number}) {
  const {t} = useTranslation('channel');
  const {name, control} = useMuteGroup(number);
  const membership = useMembership(`${channelId}.muteGroupIds`, number);
  return (
    <Chip
      title={name}
      detail={control.value && t('groups.muting')}
      {...membership}
    />
  );
}

/** A channel's DCA and mute group memberships. A channel without a mute has no mute groups. */
export default function GroupCards({channelId}) {
  const {t} = useTranslation('channel');
  const group = useValue(`${channelId}.consoleGroup`) ?? 'off';
  const hasMuteGroups = Boolean(useValue(`${channelId}.muteGroupIds`));

  return (
    <>
      <Card
        title={t('groups.dcas')}
        aria-label={t('groups.dcas')}
        className={styles.wide}>
        <ChipGrid>
          {listNumbers(DCA_COUNT).map(number => (
            <DcaChip key={number} channelId={channelId} number={number} />
          ))}
        </ChipGrid>
        {group !== 'off' && <Hint>{t('groups.consoleGroup', {group})}</Hint>}
      </Card>
      {hasMuteGroups && (
        <Card
          title={t('groups.muteGroups')}
          aria-label={t('groups.muteGroups')}
          className={styles.wide}>
          <ChipGrid>
            {listNumbers(MUTE_GROUP_COUNT).map(number => (
              <MuteGroupChip
                key={number}
                channelId={channelId}
                number={number}
              />
            ))}
          </ChipGrid>
        </Card>
      )}
    </>
  );
}
