import {getValue} from '../../store/pathStore';
import {describeChannel} from '../../utils/channels';
import i18next from '../../utils/i18n';
import {colors} from '../../utils/theme';
import {getOutputMode, OFF, parsePatchPath, resolveSource} from './edges';

const t = i18next.getFixedT(null, 'routing');

/** The R-BUS 2 pair that a digital input replaces, by the pair that the console keeps beside it. */
const REPLACED_PAIRS = {
  withRbus2Pair1: 'rbus2.3',
  withRbus2Pair2: 'rbus2.4',
  withRbus2Pair3: 'rbus2.1',
  withRbus2Pair4: 'rbus2.2',
};
export const DIGITAL_INPUTS = ['coaxial', 'optical'];

const formatPair = number => `${2 * number - 1}/${2 * number}`;

function describeRbusPair(port, pairNumber) {
  const [title, caption] = [formatPair(pairNumber), t('nodes.rbus', {port})];
  return {name: `${caption} ${title}`, title, caption};
}

function describeRbusInput(nodeId, port, pairNumber) {
  const digitalInput = DIGITAL_INPUTS.find(
    name => REPLACED_PAIRS[getValue(`digitalInputs.${name}`)] === nodeId,
  );
  return digitalInput
    ? {name: t(`outputs.${digitalInput}`)}
    : describeRbusPair(port, pairNumber);
}

function describeOutput(nodeId, output) {
  const [, port, pairNumber] = /^rbus(\d)Pair(\d)$/.exec(output) ?? [];
  if (port) {
    const pair = describeRbusPair(port, pairNumber);
    return {...pair, name: t('nodes.output', {name: pair.name})};
  }
  const sourceId = getValue(`${nodeId}.source`);
  return {
    name: t(`outputs.${output}`, {context: getOutputMode()}),
    caption: sourceId && describeNode(resolveSource(nodeId, sourceId)).name,
  };
}

function describeMixerChannel(nodeId, section, number) {
  const {name, label, isNamed, colour} = describeChannel(nodeId);
  const presetName =
    section === 'fxReturns' && getValue(`effects.${number}.presetName`);
  return {
    name: isNamed ? t('nodes.named', {name, label}) : name,
    title: name,
    caption:
      getValue(`${nodeId}.musicianName`) ?? (isNamed ? label : presetName),
    colour,
  };
}

function describeBySection(nodeId) {
  const [section, key] = nodeId.split('.');
  switch (section) {
    case 'analog':
    case 'auxPairs':
    case 'dirPairs':
      return {name: t(`nodes.${section}`, {pair: formatPair(key)})};
    case 'rbus1':
    case 'rbus2':
      return describeRbusInput(nodeId, section.slice(-1), key);
    case 'outputs':
      return describeOutput(nodeId, key);
    case 'inputs':
    case 'tracks':
    case 'fxReturns':
    case 'aux':
    case 'master':
      return describeMixerChannel(nodeId, section, key);
    default:
      return {name: t(`nodes.${section}`, {number: key})};
  }
}

/**
 * Returns how a node or a source is shown: its unambiguous `name`, the
 * `title` and `caption` that fit its box, and its `colour`.
 */
export default function describeNode(nodeId) {
  const description = describeBySection(nodeId);
  return {
    title: description.name,
    colour: colors.secondaryText,
    ...description,
  };
}

function describePatchValue(field, value) {
  if (typeof value === 'boolean') {
    return t(value ? 'changes.on' : 'changes.off');
  }
  if (field === 'inserts') {
    return t(`insertModes.${value}`);
  }
  return value === OFF ? t('changes.none') : describeNode(value).name;
}

/** Words a profile's change `{path, from, to}` as `{subject, from, to}`. */
export function describeChange({path, from, to}) {
  const {nodeId, field, number} = parsePatchPath(path);
  return {
    subject: t(`changes.${field}`, {name: describeNode(nodeId).name, number}),
    from: describePatchValue(field, from),
    to: describePatchValue(field, to),
  };
}
