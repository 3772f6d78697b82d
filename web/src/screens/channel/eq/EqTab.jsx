import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Tabs from '../../../components/Tabs';
import useMediaQuery from '../../../hooks/useMediaQuery';
import {useParameter} from '../../../hooks/useProfile';
import GraphCard from '../graph/GraphCard';
import Hint from '../Hint';
import BandCard from './BandCard';
import EqActions from './EqActions';
import {EQ_BANDS, POSITION_BANDS} from './eqBands';
import EqGraph from './EqGraph';
import styles from './EqTab.module.css';

/** Where only the selected band's sliders fit. The style sheet has the same breakpoints. */
const SMALL_SCREEN = '(max-width: 759px), (max-height: 559px)';

function PositionEq({channelId}) {
  const {t} = useTranslation('channel');
  return (
    <div className={styles.positionEq}>
      <GraphCard
        channelId={channelId}
        part="eq"
        className={styles.explanation}
        actions={<Hint>{t('eq.noCurve')}</Hint>}
      />
      {POSITION_BANDS.map(band => (
        <BandCard key={band.id} channelId={channelId} band={band} />
      ))}
    </div>
  );
}

function GraphicalEq({channelId}) {
  const {t} = useTranslation('channel');
  const [selectedId, setSelectedId] = useState('lowMid');
  const isSmall = useMediaQuery(SMALL_SCREEN);

  return (
    <div className={styles.eq}>
      <GraphCard
        channelId={channelId}
        part="eq"
        actions={<EqActions channelId={channelId} />}>
        <EqGraph
          channelId={channelId}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
      </GraphCard>
      <div className={styles.bands}>
        {isSmall && (
          <Tabs
            label={t('eq.bands')}
            tabs={EQ_BANDS.map(({id, number}) => ({
              id,
              label: number ?? t('eq.names.filter'),
            }))}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
        )}
        {EQ_BANDS.filter(band => !isSmall || band.id === selectedId).map(
          band => (
            <BandCard
              key={band.id}
              channelId={channelId}
              band={band}
              isSelected={!isSmall && band.id === selectedId}
              onSelect={setSelectedId}
            />
          ),
        )}
      </div>
    </div>
  );
}

/** The EQ: a graph where the console documents decibels and hertz, and otherwise only sliders. */
export default function EqTab({channelId}) {
  return useParameter(`${channelId}.eq.bands.1.gainDb`) ? (
    <GraphicalEq channelId={channelId} />
  ) : (
    <PositionEq channelId={channelId} />
  );
}
