import {formatPan, formatWithUnit} from '../../utils/format';

const SWITCH_FIELD = 'SW';
const INFINITE_RATIO = 1000;
const THRU_FREQUENCY = 0;

/**
 * Groups an algorithm's parameters, named "Block: Field", into blocks of
 * `{name, switchParameter, parameters}`. A plain EQ block goes last, after the effect itself.
 */
export function groupIntoBlocks(parameters) {
  const blocks = new Map();
  for (const parameter of parameters) {
    const [name, field] = parameter.name.split(': ');
    const block = blocks.get(name) ?? {name, parameters: []};
    blocks.set(name, block);
    if (field === SWITCH_FIELD) {
      block.switchParameter = parameter;
    } else {
      block.parameters.push({...parameter, field});
    }
  }
  return [...blocks.values()].sort(
    (a, b) => Number(a.name === 'EQ') - Number(b.name === 'EQ'),
  );
}

/** Formats the value of a number or table parameter as the console shows it. */
export function formatEffectValue(
  value,
  {unit, table, specialValues},
  thruText,
) {
  const special = specialValues?.find(entry => entry.value === value);
  if (special) {
    return special.name;
  }
  if (table === 'effectFrequency' && value === THRU_FREQUENCY) {
    return thruText;
  }
  switch (unit) {
    case 'pan':
      return formatPan(value);
    case ':1':
      return `${value === INFINITE_RATIO ? '∞' : value}:1`;
    case 'degree':
      return `${formatWithUnit(value)}°`;
    default:
      return formatWithUnit(value, unit);
  }
}
