import {describeConfirmation, describeError} from '../utils/messages';
import {emitEvent} from './session';
import {askConfirmation, showToast} from './useNoticeStore';

/** The result of a request whose question the user declined. */
export const CANCELLED = {error: 'cancelled'};

/** Shows a failed request's wording as a toast. */
export function showFailure(failure) {
  showToast(describeError(failure), {isError: true});
}

/**
 * Sends an event and resolves with its result, or with `{error, ...details}`;
 * it never rejects. On `confirmation_required` it asks the user and resends.
 * A failure shows a toast, unless `isSilent` leaves its wording to the caller.
 */
export default async function request(event, payload, {isSilent = false} = {}) {
  let result = await emitEvent(event, payload);
  if (result.error === 'confirmation_required') {
    if (!(await askConfirmation(describeConfirmation(result)))) {
      return CANCELLED;
    }
    result = await emitEvent(event, {...payload, isConfirmed: true});
  }
  if (result.error && !isSilent) {
    showFailure(result);
  }
  return result;
}
