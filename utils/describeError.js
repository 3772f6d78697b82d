import i18n from './i18n';

/** Words an error for users: by its `code` if that is known, else with its own message. */
export function describeError(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown'], {
    message: error.message,
    ...error.values,
  });
}
