const {expect} = require('@playwright/test');
const {getPoint} = require('../../dev/harness/touchScreen');

/** Returns the slider with exactly the accessible `name`. */
function getSlider(page, name) {
  return page.getByRole('slider', {name, exact: true});
}

/** Returns the button with exactly the accessible `name`. */
function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

/** Returns a slider's value; a fader's is in dB. */
async function readSlider(slider) {
  return Number(await slider.getAttribute('aria-valuenow'));
}

/** Drags `slider` with the mouse by `{x, y}` pixels, from the `start` fractions of its size. */
async function dragSlider(slider, {x = 0, y = 0}, start) {
  await expect(slider).toBeEnabled();
  const {mouse} = slider.page();
  const point = await getPoint(slider, start);
  await mouse.move(point.x, point.y);
  await mouse.down();
  await mouse.move(point.x + x, point.y + y, {steps: 12});
  await mouse.up();
}

/** Expects the console's raw value at `[section, number, name]` to become `expected`. */
function expectConsoleValue(simulator, address, expected) {
  return expect.poll(() => simulator.getValue(...address)).toBe(expected);
}

/** Expects the console's level at `address` to become what `fader` shows. */
async function expectConsoleToMatch(simulator, address, fader) {
  await expectConsoleValue(
    simulator,
    address,
    Math.round((await readSlider(fader)) * 10),
  );
}

/**
 * Expects that `page` has written no mixer parameter since the log was cleared.
 * It mutes Input 8 as a marker: any earlier write would reach the console first.
 */
async function expectNoWrites(page, simulator) {
  await getButton(page, 'Mute Input 8').click();
  await expectConsoleValue(simulator, ['input', 8, 'mute'], 1);
  expect(simulator.getMixerWrites()).toMatchObject([
    {section: 'input', number: 8, name: 'mute'},
  ]);
}

module.exports = {
  dragSlider,
  expectConsoleToMatch,
  expectConsoleValue,
  expectNoWrites,
  getButton,
  getSlider,
  readSlider,
};
