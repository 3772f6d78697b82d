import {describeChannel} from './channels';
import i18next from './i18n';

/** Prepares a failure's details for interpolation: lists are joined and channels named. */
function toVariables(failure) {
  const channelIds =
    failure.channelIds ?? (failure.channelId && [failure.channelId]);
  const channelNames = channelIds?.map(
    channelId => describeChannel(channelId).name,
  );
  return Object.fromEntries(
    Object.entries({channelNames, ...failure}).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.join(', ') : value,
    ]),
  );
}

/** Words a failed request from `errors.CODE_REASON` (or `_LIMIT`), else from `errors.CODE`. */
export function describeError(failure) {
  return i18next.t([`errors.${failure.error}`, 'errors.unknown'], {
    context: failure.reason ?? failure.limit,
    count: failure.count,
    replace: toVariables(failure),
  });
}

/** Words a `confirmation_required` failure from `confirmations.REASON.{title,message,confirm}`. */
export function describeConfirmation(failure) {
  const options = {count: failure.count, replace: toVariables(failure)};
  const prefix = `confirmations.${failure.reason}`;
  return {
    title: i18next.t(
      [`${prefix}.title`, 'confirmations.unknown.title'],
      options,
    ),
    message: i18next.t(
      [`${prefix}.message`, 'confirmations.unknown.message'],
      options,
    ),
    confirmLabel: i18next.t([`${prefix}.confirm`, 'actions.continue'], options),
  };
}
