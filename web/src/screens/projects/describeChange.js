import {findParameter} from '../../hooks/useProfile';
import {getValue} from '../../store/pathStore';
import {describeChannel} from '../../utils/channels';
import {
  formatDb,
  formatPan,
  formatWithUnit,
  UNKNOWN_TEXT,
} from '../../utils/format';
import i18next from '../../utils/i18n';

const t = i18next.getFixedT(null, 'projects');

/** The variables of a label for `number`, which may stand for a stereo pair. */
function buildVariables(number) {
  return {number, left: 2 * number - 1, right: 2 * number};
}

function describeOwner(section, number) {
  if (i18next.exists(`projects:owners.${section}`)) {
    const ownName = getValue(`${section}.${number}.name`);
    return ownName || t(`owners.${section}`, buildVariables(number));
  }
  // An input and its track often have the same name.
  const {name, label, isNamed} = describeChannel(
    number ? `${section}.${number}` : section,
  );
  return isNamed ? `${name} (${label})` : name;
}

function describeField(segments) {
  const number = segments.find(Number);
  const key = segments.filter(segment => !Number(segment)).join('-');
  const bus = number && describeChannel(`aux.${number}`).name;
  return t(`fields.${key}`, {number, bus, defaultValue: segments.join(' ')});
}

function formatValue(value, path) {
  const {kind, unit} = findParameter(getValue('profile'), path) ?? {};
  if (value === null) {
    return UNKNOWN_TEXT;
  }
  if (typeof value === 'boolean') {
    return t(value ? 'choices.on' : 'choices.off');
  }
  if (typeof value === 'string' && kind === 'choice') {
    const [key, number] = value.split('.');
    return t(`choices.${key}`, {
      ...buildVariables(number),
      defaultValue: value,
    });
  }
  if (kind === 'level' || path.startsWith('dcas.')) {
    return formatDb(value);
  }
  return unit === 'pan' ? formatPan(value) : formatWithUnit(value, unit);
}

/** Words one change of a preview: `{name: 'Kick (In 1) fader', from: '0.0 dB', to: '−6.0 dB'}`. */
export default function describeChange({path, label, from, to}) {
  const [section, ...segments] = path.split('.');
  const number = Number(segments[0]) ? segments.shift() : undefined;
  return {
    name: `${describeOwner(section, number)} ${label ?? describeField(segments)}`,
    from: formatValue(from, path),
    to: formatValue(to, path),
  };
}
