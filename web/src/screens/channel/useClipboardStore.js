import {create} from 'zustand';
import {getValue} from '../../store/pathStore';
import {describeChannel} from '../../utils/channels';

/** The last copy of each part ('eq', 'dyn'), as `{name, values}`. */
const useClipboardStore = create(() => ({}));

/** Lists the console's fields under `part`, and each band's switch, which the bridge keeps. */
function listFields(section, part) {
  const prefix = `${section}.*.`;
  return Object.keys(getValue('profile').parameters)
    .filter(pattern => pattern.startsWith(`${prefix}${part}.`))
    .map(pattern => pattern.slice(prefix.length))
    .flatMap(field =>
      /^eq\.bands\.\d\.gainDb$/.test(field)
        ? [field, field.replace('gainDb', 'on')]
        : field,
    );
}

/** Copies the known values of a channel's `part` and returns the copy, or undefined if none is known. */
export function copyPart(channelId, part) {
  const {section, name} = describeChannel(channelId);
  const entries = listFields(section, part)
    .map(field => [field, getValue(`${channelId}.${field}`)])
    .filter(([, value]) => value !== undefined);
  if (entries.length === 0) {
    return undefined;
  }
  const copy = {name, values: Object.fromEntries(entries)};
  useClipboardStore.setState({[part]: copy});
  return copy;
}

export default useClipboardStore;
