import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import {ChannelChip, ChipGrid} from '../../../components/Chip';
import useChannel from '../../../hooks/useChannel';
import useControl from '../../../hooks/useControl';
import useProfile from '../../../hooks/useProfile';
import useValues from '../../../hooks/useValues';
import {describeChannel} from '../../../utils/channels';
import {findAdjacentIds} from '../channelPages';
import Hint from '../Hint';

function PartnerChip({partnerId, link, isDisabled}) {
  const {t} = useTranslation('channel');
  const {name} = useChannel(partnerId);
  const isLinked = link.value === partnerId;
  return (
    <ChannelChip
      channelId={partnerId}
      aria-label={t('link.linkTo', {name})}
      isPressed={isLinked}
      disabled={isDisabled}
      onClick={() => link.set(isLinked ? null : partnerId)}
    />
  );
}

/** Links a channel to the one before or after it. A pair that the console links cannot be changed here. */
export default function LinkCard({channelId}) {
  const {t} = useTranslation('channel');
  const link = useControl(`${channelId}.linkedTo`);
  const partnerIds = findAdjacentIds(useProfile(), channelId).filter(Boolean);
  const isLinkedOnConsole =
    useValues([`${channelId}.consoleLink`, `${link.value}.consoleLink`]).some(
      Boolean,
    ) && Boolean(link.value);

  if (partnerIds.length === 0) {
    return null;
  }
  return (
    <Card title={t('link.title')}>
      <ChipGrid columnCount={2}>
        {partnerIds.map(partnerId => (
          <PartnerChip
            key={partnerId}
            partnerId={partnerId}
            link={link}
            isDisabled={link.isDisabled || isLinkedOnConsole}
          />
        ))}
      </ChipGrid>
      <Hint>
        {isLinkedOnConsole
          ? t('link.onConsole', describeChannel(link.value))
          : t('link.hint')}
      </Hint>
    </Card>
  );
}
