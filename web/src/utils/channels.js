import {getValue} from '../store/pathStore';
import i18next from './i18n';
import {listNumbers} from './numbers';
import {channelColors} from './theme';

/** The console's sections, in the order of the Mixer's tabs. */
export const CONSOLE_SECTIONS = ['inputs', 'tracks', 'fxReturns', 'aux'];
export const MAX_CHANNEL_NAME_LENGTH = 12;
export const DCA_COUNT = 8;
export const MUTE_GROUP_COUNT = 8;

const [, orange, green, teal, blue, violet, , white] = channelColors;
const DEFAULT_COLOURS = {
  inputs: blue,
  tracks: green,
  fxReturns: violet,
  aux: orange,
  dcas: teal,
  master: white,
};

/** Splits `inputs.3` into `{section: 'inputs', number: 3}`; `master` has number 1. */
export function parseChannelId(channelId) {
  const [section, number = 1] = channelId.split('.');
  return {section, number: Number(number)};
}

/** Lists the channel ids that `profile` has in `section`, which may be `dcas`. */
export function listChannelIds(profile, section) {
  const count =
    section === 'dcas' ? DCA_COUNT : (profile?.sections?.[section] ?? 0);
  return listNumbers(count).map(number => `${section}.${number}`);
}

/**
 * Returns how a channel is shown: its short `label` (`In 3`), and its `name`
 * and `colour`, with defaults for those that the engineer has not chosen. A
 * model's own label (`Stereo In`) replaces both defaults.
 */
export function describeChannel(channelId) {
  const {section, number} = parseChannelId(channelId);
  const customName = getValue(`${channelId}.name`);
  const modelLabel = getValue('profile')?.channelLabels?.[channelId];
  return {
    section,
    number,
    label: modelLabel ?? i18next.t(`channelLabels.${section}`, {number}),
    name:
      customName ||
      modelLabel ||
      i18next.t(`channelNames.${section}`, {number}),
    isNamed: Boolean(customName),
    colour: getValue(`${channelId}.colour`) || DEFAULT_COLOURS[section],
  };
}
