import addIcon from '@material-design-icons/svg/filled/add.svg?raw';
import {useTranslation} from 'react-i18next';
import {Link} from 'wouter';
import Button from '../../components/Button';
import useControl from '../../hooks/useControl';
import useValue from '../../hooks/useValue';
import useValues from '../../hooks/useValues';
import {describeChannel} from '../../utils/channels';
import {copyMainMix, requestMonitor} from '../../utils/headphones';
import {channelColors, colors} from '../../utils/theme';
import LevelFader, {MAX_LEVEL} from './LevelFader';
import {SELECT_PATH} from './paths';

const BAND_COLOUR = channelColors[4];
/** About 3 dB at usual send levels. */
const BAND_DOWN_STEP_COUNT = 15;

function useBalanceControl(field, canAdjust) {
  const control = useControl(`monitor.${field}`, {
    toRequest: (_, level) => ['monitor', {action: 'set', [field]: level}],
  });
  return {...control, isDisabled: !canAdjust};
}

function useChannelNames(channelIds) {
  useValues(channelIds.map(channelId => `${channelId}.name`));
  return [...new Set(channelIds.map(id => describeChannel(id).name))];
}

/** The Me and Band faders, each with the action that helps when moving it cannot. */
export default function BalanceFaders({claim: {meChannelIds}, bus, canAdjust}) {
  const {t} = useTranslation('musician');
  const me = useBalanceControl('meLevel', canAdjust);
  const band = useBalanceControl('bandLevel', canAdjust);
  const activeIds = useValue('monitor.activeChannelIds');
  const unknownCount = useValue('monitor.unknownChannelIds').length;
  const meNames = useChannelNames(meChannelIds);
  const missingIds = meChannelIds.filter(id => !activeIds.includes(id));
  const lacksOnlyTracks =
    missingIds.length < meChannelIds.length &&
    missingIds.every(id => id.startsWith('tracks.'));
  const bandCount = activeIds.filter(id => !meChannelIds.includes(id)).length;
  const canTurnBandDown = me.value === MAX_LEVEL && band.value > 0;

  return (
    <>
      <LevelFader
        label={t('monitor.me')}
        caption={meNames.join(', ') || t('monitor.noMe')}
        colour={colors.accent}
        control={me}>
        {meChannelIds.length === 0 && (
          <Button as={Link} href={SELECT_PATH}>
            {t('monitor.chooseMe')}
          </Button>
        )}
        {canAdjust && missingIds.length > 0 && (
          <Button
            icon={addIcon}
            onClick={() => requestMonitor('add', {channelIds: missingIds})}>
            {t(lacksOnlyTracks ? 'monitor.addMyTrack' : 'monitor.addMe')}
          </Button>
        )}
      </LevelFader>
      <LevelFader
        label={t('monitor.band')}
        caption={t(
          unknownCount > 0 ? 'monitor.knownCount' : 'monitor.channelCount',
          {count: bandCount, unknownCount},
        )}
        colour={BAND_COLOUR}
        control={band}>
        {canAdjust && bandCount === 0 && unknownCount === 0 && (
          <Button icon={addIcon} onClick={() => copyMainMix(bus)}>
            {t('monitor.addBand')}
          </Button>
        )}
        {canAdjust && bandCount > 0 && canTurnBandDown && (
          <Button
            onClick={() =>
              band.set(Math.max(band.value - BAND_DOWN_STEP_COUNT, 0))
            }>
            {t('monitor.bandDown')}
          </Button>
        )}
      </LevelFader>
    </>
  );
}
