import locale from '../assets/locales/headphones.json';
import request from '../store/request';
import {askConfirmation} from '../store/useNoticeStore';
import {describeChannel} from './channels';
import i18next, {registerLocale} from './i18n';

registerLocale('headphones', locale);

const RBUS_OUTPUT_ID = /^rbus(\d)Pair(\d)$/;

function translate(key, variables) {
  return i18next.t(key, {ns: 'headphones', ...variables});
}

/** Sends a `monitor` event; see `request` for `options` and the result. */
export function requestMonitor(action, payload, options) {
  return request('monitor', {action, ...payload}, options);
}

/** Returns whether two names mean one musician or one mix. */
export function isSameName(first, second) {
  return first.toLowerCase() === second.toLowerCase();
}

/** Labels the buses of one mix: `AUX 5` or `AUX 5/6`. */
export function formatBuses([first, second]) {
  return second
    ? translate('pair', {first, second})
    : describeChannel(`aux.${first}`).label;
}

/** Labels the buses of one mix, with the name that the engineer gave them: `AUX 5 · Vox ears`. */
export function formatBusTitle(buses) {
  const {name, isNamed} = describeChannel(`aux.${buses[0]}`);
  return isNamed ? `${formatBuses(buses)} · ${name}` : formatBuses(buses);
}

/** Names an output's jack as the console's panel does. */
export function formatJack(outputId) {
  const [, port, pair] = RBUS_OUTPUT_ID.exec(outputId) ?? [];
  return port
    ? translate('outputs.rbus', {port, first: pair * 2 - 1, second: pair * 2})
    : translate(`outputs.${outputId}`);
}

/** Names each jack and side in `outputs`, which is null when the routing is unknown. */
export function formatOutputs(outputs) {
  if (!outputs?.length) {
    return translate(outputs ? 'noOutput' : 'unknownOutput');
  }
  return outputs
    .map(({id, side}) => translate(`sides.${side}`, {jack: formatJack(id)}))
    .join(', ');
}

/** Lists the entries of `monitors.buses` that the musician `name` may take; those without an output come last. */
export function listOfferedBuses(buses, name) {
  const hasNoOutput = bus => Number(bus.outputs?.length === 0);
  return buses
    .filter(bus =>
      bus.musicianName
        ? isSameName(bus.musicianName, name)
        : !bus.otherUse && !bus.isLocked,
    )
    .sort((first, second) => hasNoOutput(first) - hasNoOutput(second));
}

/** Asks, then replaces the mix on `bus` with the main mix. */
export async function copyMainMix(bus) {
  const isConfirmed = await askConfirmation({
    title: translate('mainMix.title'),
    message: translate('mainMix.message', {bus: formatBuses(bus.buses)}),
    confirmLabel: translate('mainMix.confirm'),
  });
  if (isConfirmed) {
    await requestMonitor('copyMainMix', {auxBusId: bus.id});
  }
}
