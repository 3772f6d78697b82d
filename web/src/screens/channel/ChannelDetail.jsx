import backIcon from '@material-design-icons/svg/filled/arrow_back.svg?raw';
import missingIcon from '@material-design-icons/svg/filled/search_off.svg?raw';
import {useTranslation} from 'react-i18next';
import {Link, useLocation, useParams} from 'wouter';
import locale from '../../assets/locales/channel.json';
import Button from '../../components/Button';
import CapabilityGate from '../../components/CapabilityGate';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ScreenFrame from '../../components/ScreenFrame';
import Tabs from '../../components/Tabs';
import useChannel from '../../hooks/useChannel';
import useMediaQuery, {NARROW_SCREEN} from '../../hooks/useMediaQuery';
import useProfile from '../../hooks/useProfile';
import useView from '../../hooks/useView';
import {registerLocale} from '../../utils/i18n';
import styles from './ChannelDetail.module.css';
import {getMeteredSection, listSiblingIds, listTabIds} from './channelPages';
import ChannelStepper from './ChannelStepper';
import DynamicsTab from './dynamics/DynamicsTab';
import EqTab from './eq/EqTab';
import SendsTab from './sends/SendsTab';
import SettingsTab from './settings/SettingsTab';

registerLocale('channel', locale);

const TAB_COMPONENTS = {
  channel: SettingsTab,
  sends: SendsTab,
  eq: EqTab,
  dynamics: DynamicsTab,
};

function MissingChannel() {
  const {t} = useTranslation('channel');
  const profile = useProfile();
  return (
    <EmptyState
      icon={missingIcon}
      title={t('missing.title')}
      message={t('missing.message', {model: profile.name})}>
      <Button as={Link} href="/mixer" variant="primary">
        {t('missing.action')}
      </Button>
    </EmptyState>
  );
}

function ExistingChannel({channelId, requestedTabId}) {
  const {t} = useTranslation('channel');
  const [, navigate] = useLocation();
  const profile = useProfile();
  const isNarrow = useMediaQuery(NARROW_SCREEN);
  const {name} = useChannel(channelId);
  const tabIds = listTabIds(profile, channelId);
  const tabId = tabIds.includes(requestedTabId) ? requestedTabId : tabIds[0];
  useView(getMeteredSection(channelId, tabId), [channelId]);

  const SelectedTab = TAB_COMPONENTS[tabId];
  const openPage = (id, tab) =>
    navigate(`/channel/${id}/${tab}`, {replace: true});
  const tabs = tabIds.length > 1 && (
    <Tabs
      label={t('tabs.label')}
      tabs={tabIds.map(id => ({id, label: t(`tabs.${id}`)}))}
      selectedId={tabId}
      onSelect={id => openPage(channelId, id)}
    />
  );

  return (
    <ScreenFrame
      title={name}
      toolbar={
        <>
          <IconButton
            as={Link}
            href="/mixer"
            icon={backIcon}
            label={t('back')}
          />
          <ChannelStepper
            channelId={channelId}
            onSelect={id => openPage(id, tabId)}
          />
          {!isNarrow && tabs}
        </>
      }>
      {isNarrow && tabs && <div className={styles.tabs}>{tabs}</div>}
      <SelectedTab key={channelId} channelId={channelId} />
    </ScreenFrame>
  );
}

/** Everything about one channel, the master or a DCA. */
export default function ChannelDetail() {
  const {t} = useTranslation('channel');
  const {channelId, tab} = useParams();
  const profile = useProfile();

  if (
    profile?.capabilities.mixer &&
    listSiblingIds(profile, channelId).includes(channelId)
  ) {
    return <ExistingChannel channelId={channelId} requestedTabId={tab} />;
  }
  return (
    <ScreenFrame title={t('tabs.channel')}>
      <CapabilityGate capability="mixer" feature={t('feature')}>
        <MissingChannel />
      </CapabilityGate>
    </ScreenFrame>
  );
}
