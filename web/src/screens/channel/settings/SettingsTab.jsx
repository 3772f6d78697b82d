import useMediaQuery, {
  NARROW_SCREEN,
  SHORT_SCREEN,
} from '../../../hooks/useMediaQuery';
import {parseChannelId} from '../../../utils/channels';
import ChannelStrip from '../../mixer/ChannelStrip';
import MasterStrip from '../../mixer/MasterStrip';
import BalanceCard from './BalanceCard';
import BusCard from './BusCard';
import GroupCards from './GroupCards';
import InputCard from './InputCard';
import LabelCard from './LabelCard';
import LinkCard from './LinkCard';
import MembersCard from './MembersCard';
import styles from './SettingsTab.module.css';

const CHANNEL_CARDS = [LabelCard, LinkCard, InputCard, GroupCards];
const CARDS_BY_SECTION = {
  aux: [LabelCard, BusCard, GroupCards],
  dcas: [LabelCard, MembersCard],
  master: [LabelCard, BalanceCard],
};

/** The Channel tab: the strip, beside the cards that apply to its section. */
export default function SettingsTab({channelId}) {
  const isPhone = useMediaQuery(`${NARROW_SCREEN}, ${SHORT_SCREEN}`);
  const {section} = parseChannelId(channelId);
  const cards = CARDS_BY_SECTION[section] ?? CHANNEL_CARDS;

  return (
    <div className={styles.settings}>
      <div className={styles.strip}>
        {section === 'master' ? (
          <MasterStrip channelId={channelId} />
        ) : (
          <ChannelStrip channelId={channelId} isCompact={isPhone} />
        )}
      </div>
      <div className={styles.cards}>
        {cards.map((SettingsCard, index) => (
          <SettingsCard key={index} channelId={channelId} />
        ))}
      </div>
    </div>
  );
}
