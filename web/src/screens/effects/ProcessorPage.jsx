import blockIcon from '@material-design-icons/svg/filled/block.svg?raw';
import helpIcon from '@material-design-icons/svg/filled/help_outline.svg?raw';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import useView from '../../hooks/useView';
import {channelColors} from '../../utils/theme';
import BlockCard from './BlockCard';
import {groupIntoBlocks} from './effectBlocks';
import ProcessorHeader from './ProcessorHeader';
import styles from './ProcessorPage.module.css';
import useProcessor from './useProcessor';

// An odd stride visits all eight colours, and keeps neighbouring blocks far apart in hue.
const COLOUR_STRIDE = 5;

function getBlockColour(processorColour, blockIndex) {
  const firstIndex = Math.max(channelColors.indexOf(processorColour), 0);
  return channelColors[
    (firstIndex + blockIndex * COLOUR_STRIDE) % channelColors.length
  ];
}

/** One processor's patch and its parameters, block by block. */
export default function ProcessorPage({number, catalog}) {
  const {t} = useTranslation('effects');
  const processor = useProcessor(number, catalog);
  const {algorithm} = processor;
  const blocks = useMemo(
    () => groupIntoBlocks(algorithm?.parameters ?? []),
    [algorithm],
  );
  // The console may not report a patch change on its panel, so the bridge keeps reading this one.
  useView('', [`effects.${number}`, `effects.${number}.params`]);

  if (processor.isDisabled) {
    return (
      <EmptyState
        icon={blockIcon}
        title={t('states.disabledTitle', {number: number - 1})}
        message={t('states.disabledMessage', {number: number - 1})}
      />
    );
  }
  return (
    <div className={styles.page}>
      <ProcessorHeader processor={processor} catalog={catalog} />
      {algorithm ? (
        <div key={algorithm.number} className={styles.blocks}>
          {blocks.map((block, index) => (
            <BlockCard
              key={block.name}
              block={block}
              processorNumber={number}
              colour={getBlockColour(processor.colour, index)}
              tables={catalog.tables}
            />
          ))}
        </div>
      ) : (
        <EmptyState
          icon={helpIcon}
          title={t('states.unreadTitle')}
          message={t('states.unreadMessage')}
        />
      )}
    </div>
  );
}
