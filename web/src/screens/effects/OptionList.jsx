import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import useValue from '../../hooks/useValue';
import styles from './OptionList.module.css';
import {searchOptions} from './pickerOptions';

/** The options that match `query`. One that the processor cannot run says why. */
export default function OptionList({
  processorNumber,
  options,
  query,
  selectedNumber,
  onSelect,
}) {
  const {t} = useTranslation('effects');
  const restrictions = useValue(`effects.${processorNumber}.restrictions`);
  const matches = searchOptions(options, query);

  function describeOption({code, algorithm}) {
    const restriction = restrictions?.[algorithm.number];
    if (restriction) {
      return t(`picker.${restriction}`);
    }
    return code
      ? algorithm.name
      : t('picker.parameterCount', {count: algorithm.parameters.length});
  }

  return (
    <ul className={styles.list}>
      {matches.map(option => (
        <ListRow
          key={option.number}
          title={option.name}
          subtitle={describeOption(option)}
          leading={
            option.code && <span className={styles.code}>{option.code}</span>
          }
          isSelected={option.number === selectedNumber}
          isDisabled={Boolean(restrictions?.[option.algorithm.number])}
          onClick={() => onSelect(option)}
        />
      ))}
      {matches.length === 0 && (
        <li className={styles.empty}>{t('picker.noMatch', {query})}</li>
      )}
    </ul>
  );
}
