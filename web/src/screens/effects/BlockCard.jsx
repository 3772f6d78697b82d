import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Switch from '../../components/Switch';
import classNames from '../../utils/classNames';
import styles from './BlockCard.module.css';
import EffectControl from './EffectControl';
import useEffectControl from './useEffectControl';

const COLUMN_WIDTH_PX = 244;
const ROWS_PER_COLUMN = 3;

/** One block of an algorithm, with its switch. A block with more parameters asks for more width. */
export default function BlockCard({block, processorNumber, colour, tables}) {
  const {t} = useTranslation('effects');
  const blockSwitch = useEffectControl(processorNumber, block.switchParameter);
  const columnCount = Math.ceil(block.parameters.length / ROWS_PER_COLUMN) || 1;

  return (
    <Card
      title={block.name}
      aria-label={block.name}
      style={{flex: `${columnCount} 1 ${columnCount * COLUMN_WIDTH_PX}px`}}
      action={
        block.switchParameter && (
          <Switch
            label={t('blockSwitch', {block: block.name})}
            isOn={blockSwitch.value}
            isDisabled={blockSwitch.isDisabled}
            onChange={blockSwitch.set}>
            {blockSwitch.isLinked && (
              <span className={styles.hint}>{t('followsChannelA')}</span>
            )}
          </Switch>
        )
      }>
      {block.name === 'Link' && <p className={styles.hint}>{t('linkHint')}</p>}
      <div
        className={classNames(
          styles.controls,
          blockSwitch.value === false && styles.bypassed,
        )}
        style={{'--block-colour': colour}}>
        {block.parameters.map(parameter => (
          <EffectControl
            key={parameter.index}
            processorNumber={processorNumber}
            parameter={parameter}
            tables={tables}
          />
        ))}
      </div>
    </Card>
  );
}
