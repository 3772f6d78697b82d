/**
 * Returns a multi-touch screen for a Chromium `page`, since Playwright's own
 * has only single taps. Fingers have numeric ids, and points are `{x, y}`.
 */
async function createTouchScreen(page) {
  const session = await page.context().newCDPSession(page);
  return attachTouchScreen((method, params) => session.send(method, params));
}

/** Like `createTouchScreen`, for a function that sends DevTools protocol commands. */
function attachTouchScreen(sendCommand) {
  const fingers = new Map();
  const listPoints = () => [...fingers].map(([id, point]) => ({id, ...point}));
  const dispatchTouch = (type, touchPoints) =>
    sendCommand('Input.dispatchTouchEvent', {type, touchPoints});

  return {
    press(id, point) {
      fingers.set(id, point);
      return dispatchTouch('touchStart', listPoints());
    },

    /** Moves fingers together by `offsets`, `{[id]: {x?, y?}}`, in `stepCount` events. */
    async move(offsets, stepCount = 10) {
      for (let step = 0; step < stepCount; step++) {
        for (const [id, {x = 0, y = 0}] of Object.entries(offsets)) {
          const point = fingers.get(Number(id));
          fingers.set(Number(id), {
            x: point.x + x / stepCount,
            y: point.y + y / stepCount,
          });
        }
        await dispatchTouch('touchMove', listPoints());
      }
    },

    release(id) {
      const point = {id, ...fingers.get(id)};
      fingers.delete(id);
      return dispatchTouch('touchEnd', [point]);
    },
  };
}

/** Returns the point of `locator` at the given fractions of its width and height. */
async function getPoint(locator, {x = 0.5, y = 0.5} = {}) {
  const box = await locator.boundingBox();
  return {x: box.x + box.width * x, y: box.y + box.height * y};
}

module.exports = {attachTouchScreen, createTouchScreen, getPoint};
