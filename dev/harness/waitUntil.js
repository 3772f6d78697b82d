const {setTimeout: sleep} = require('node:timers/promises');

const DEFAULT_TIMEOUT_MS = 30000;
const DEFAULT_INTERVAL_MS = 10;

/**
 * Polls `getResult`, which may be async, and resolves with its first truthy
 * result. `description` (text, or a function that returns text) names the
 * condition in the timeout error; the default is the function's source.
 */
async function waitUntil(
  getResult,
  {
    description = `${getResult}`,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    intervalMs = DEFAULT_INTERVAL_MS,
  } = {},
) {
  const deadline = performance.now() + timeoutMs;
  do {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(intervalMs);
  } while (performance.now() < deadline);
  const text = typeof description === 'function' ? description() : description;
  throw new Error(`Timeout after ${timeoutMs} ms waiting for ${text}`);
}

module.exports = {waitUntil};
