import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import ParameterSlider from '../../../components/ParameterSlider';
import classNames from '../../../utils/classNames';
import PathSwitch from '../PathSwitch';
import styles from './EqTab.module.css';
import FilterTypeButton from './FilterTypeButton';

const CENTRE_POSITION = 64;

/** A band has either the first three or the last three, and shows those that the console has. */
const SLIDERS = [
  {field: 'gainDb', name: 'gain', resetValue: 0},
  {field: 'freqHz', name: 'frequency'},
  {field: 'q', name: 'q', format: q => q.toFixed(2)},
  {field: 'gainPosition', name: 'gain', resetValue: CENTRE_POSITION},
  {field: 'freqPosition', name: 'frequency', resetValue: CENTRE_POSITION},
  {field: 'qPosition', name: 'q', resetValue: CENTRE_POSITION},
];

/** The switch and the sliders of one band, or of the filter. */
export default memo(function BandCard({channelId, band, isSelected, onSelect}) {
  const {t} = useTranslation('channel');
  const path = `${channelId}.${band.field}`;
  const bandName = t(`eq.names.${band.id}`);

  return (
    <section
      aria-label={bandName}
      style={{'--band-colour': band.colour}}
      onPointerDown={() => onSelect?.(band.id)}
      onFocus={() => onSelect?.(band.id)}>
      <div className={classNames(styles.band, isSelected && styles.selected)}>
        <div className={styles.bandHeader}>
          <h2 className={classNames(styles.bandName, 'truncate')}>
            {bandName}
          </h2>
          {band.id === 'filter' && (
            <FilterTypeButton
              path={`${path}.type`}
              className={styles.filterType}
            />
          )}
          {band.type && (
            <PathSwitch
              path={`${path}.on`}
              label={t('eq.switch', {name: bandName})}>
              <span className={styles.bandType}>
                {t(band.type === 'peak' ? 'eq.peak' : 'eq.shelf')}
              </span>
            </PathSwitch>
          )}
        </div>
        {SLIDERS.map(({field, name, ...sliderProps}) => (
          <ParameterSlider
            key={field}
            path={`${path}.${field}`}
            label={t(`eq.${name}Label`, {name: bandName})}
            caption={t(`eq.${name}`)}
            colour={band.colour}
            {...sliderProps}
          />
        ))}
      </div>
    </section>
  );
});
