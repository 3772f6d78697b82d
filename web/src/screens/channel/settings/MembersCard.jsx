import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import {ChannelChip, ChipGrid} from '../../../components/Chip';
import useProfile from '../../../hooks/useProfile';
import {
  CONSOLE_SECTIONS,
  listChannelIds,
  parseChannelId,
} from '../../../utils/channels';
import useMemberNames from '../../mixer/useMemberNames';
import styles from './SettingsTab.module.css';
import useMembership from './useMembership';

function MemberChip({channelId, dcaNumber}) {
  const membership = useMembership(`${channelId}.dcaIds`, dcaNumber);
  return <ChannelChip channelId={channelId} {...membership} />;
}

/** Every channel of the console, to add to or remove from the DCA `channelId`. */
export default function MembersCard({channelId}) {
  const {t} = useTranslation('channel');
  const profile = useProfile();
  const {number} = parseChannelId(channelId);
  const count = useMemberNames('dcaIds', number).length;

  return (
    <Card
      title={t('members.title')}
      action={<p className={styles.count}>{t('members.count', {count})}</p>}
      className={styles.wide}>
      {CONSOLE_SECTIONS.filter(section => profile.sections[section]).map(
        section => (
          <div
            key={section}
            role="group"
            aria-label={t(`sections.${section}`)}
            className={styles.section}>
            <h3 className="caption">{t(`sections.${section}`)}</h3>
            <ChipGrid>
              {listChannelIds(profile, section).map(id => (
                <MemberChip key={id} channelId={id} dcaNumber={number} />
              ))}
            </ChipGrid>
          </div>
        ),
      )}
    </Card>
  );
}
