import ScreenFrame from '../../components/ScreenFrame';
import Tabs from '../../components/Tabs';
import useMediaQuery, {
  NARROW_SCREEN,
  SHORT_SCREEN,
} from '../../hooks/useMediaQuery';
import useView from '../../hooks/useView';
import classNames from '../../utils/classNames';
import FineModeButton from '../engineer/FineModeButton';
import ChannelStrip from './ChannelStrip';
import MasterBar from './MasterBar';
import MasterStrip from './MasterStrip';
import MixerSheets from './MixerSheets';
import styles from './MixerSurface.module.css';
import Pager from './Pager';
import SendsControls from './SendsControls';
import useMixerView from './useMixerView';
import {t} from './text';

/** One page of strips with its section tabs, pager and master. */
export default function MixerSurface() {
  const [view, changeView] = useMixerView();
  const isPhone = useMediaQuery(`${NARROW_SCREEN}, ${SHORT_SCREEN}`);
  const {section, busNumber} = view;
  const channelIds = view.pages[view.pageNumber - 1];
  const masterId = busNumber ? `aux.${busNumber}` : 'master';
  const selectBus = number => changeView({busNumber: number});

  // A DCA has no meter of its own, but the master beside it needs a metered section.
  useView(
    section === 'dcas' ? view.sections[0] : section,
    section === 'dcas' ? [masterId] : [...channelIds, masterId],
  );

  const tabs = view.sections.map(id => ({id, label: t(`sections.${id}`)}));
  return (
    <ScreenFrame
      title={t('title')}
      hasFineToggle
      toolbar={
        <Tabs
          label={t('sectionsLabel')}
          tabs={tabs}
          selectedId={section}
          onSelect={id => changeView({section: id, pageNumber: 1})}
        />
      }>
      <div
        className={classNames(styles.surface, busNumber && styles.sendsMode)}>
        <div className={styles.controls}>
          <Pager
            view={view}
            onSelect={pageNumber => changeView({pageNumber})}
          />
          <FineModeButton hasText={!isPhone} />
          <SendsControls view={view} isCompact={isPhone} onSelect={selectBus} />
        </div>
        <div className={styles.strips}>
          {channelIds.map(channelId => (
            <ChannelStrip
              key={`${channelId} ${busNumber}`}
              channelId={channelId}
              busNumber={busNumber}
              isCompact={isPhone}
            />
          ))}
        </div>
        <div className={styles.master}>
          {isPhone ? (
            <MasterBar
              key={masterId}
              channelId={masterId}
              busNumber={busNumber}
            />
          ) : (
            <MasterStrip key={masterId} channelId={masterId} />
          )}
        </div>
      </div>
      <MixerSheets view={view} onSelectBus={selectBus} />
    </ScreenFrame>
  );
}
