/** A failure with a `code` that the app words for users, and `values` for that wording. */
export default class BridgeError extends Error {
  constructor(code, message, values = {}) {
    super(message);
    this.name = 'BridgeError';
    this.code = code;
    this.values = values;
  }
}
