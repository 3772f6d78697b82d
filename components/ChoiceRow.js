import ListRow from './ListRow';

/** A `ListRow` that acts as a radio button. */
export default function ChoiceRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
      iconTone={isSelected ? 'accent' : 'neutral'}
      accessory={false}
      {...rowProps}
    />
  );
}
