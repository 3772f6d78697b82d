const {createTouchScreen, getPoint} = require('../dev/harness/touchScreen');
const {expect, test} = require('./fixtures');
const {
  dragSlider,
  expectConsoleValue,
  getButton,
  getSlider,
  readSlider,
} = require('./support/mixer');

const EQ_PATH = '/channel/inputs.1/eq';
const GAIN_ADDRESS = ['input', 1, 'eq_lowmid_gain'];

function listWrittenNames(simulator) {
  return [...new Set(simulator.getMixerWrites().map(write => write.name))];
}

test('dragging band 2 up raises its gain, clamped at +15 dB', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: EQ_PATH});
  const point = getButton(page, 'Low mid point');
  const gain = getSlider(page, 'Low mid gain');
  await dragSlider(point, {y: -60});
  expect(await readSlider(gain)).toBeGreaterThan(3);

  await dragSlider(point, {y: -220});

  await expect(gain).toHaveAttribute('aria-valuetext', '+15.0 dB');
  await expectConsoleValue(simulator, GAIN_ADDRESS, 150);
  expect(listWrittenNames(simulator)).toEqual(['eq_lowmid_gain']);
});

test("a point stops at the end of its band's frequency range", async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: EQ_PATH});
  await dragSlider(getButton(page, 'Low point'), {x: 600});

  expect(await readSlider(getSlider(page, 'Low frequency'))).toBe(1000);
  await expectConsoleValue(simulator, ['input', 1, 'eq_low_frequency'], 88);
});

test('a double tap on a point zeroes its gain', async ({
  openEngineer,
  simulator,
}) => {
  simulator.panel.setValue(...GAIN_ADDRESS, 60);
  const page = await openEngineer({path: EQ_PATH});
  await getButton(page, 'Low mid point').dblclick();

  await expectConsoleValue(simulator, GAIN_ADDRESS, 0);
});

test('the wheel over a point steps its Q', async ({
  openEngineer,
  simulator,
}) => {
  const address = ['input', 1, 'eq_highmid_q'];
  const initialStep = simulator.getValue(...address);
  const page = await openEngineer({path: EQ_PATH});
  await getButton(page, 'High mid point').hover();
  await page.mouse.wheel(0, -120);

  await expectConsoleValue(simulator, address, initialStep + 3);
});

test('a pinch changes only the Q of the selected band', async ({
  openEngineer,
  simulator,
}) => {
  const address = ['input', 1, 'eq_lowmid_q'];
  const stepsPerDoubling = 12;
  const initialStep = simulator.getValue(...address);
  const page = await openEngineer({path: EQ_PATH, hasTouch: true});
  const touchScreen = await createTouchScreen(page);
  const {x, y} = await getPoint(getButton(page, 'Low mid point'));
  await touchScreen.press(1, {x, y});
  await touchScreen.press(2, {x, y: y + 160});
  await touchScreen.move({1: {y: 40}, 2: {y: -40}});
  await touchScreen.release(1);
  await touchScreen.release(2);

  await expectConsoleValue(simulator, address, initialStep + stepsPerDoubling);
  expect(listWrittenNames(simulator)).toEqual(['eq_lowmid_q']);
});

test('a band that is off is at 0 dB until it is on again', async ({
  openEngineer,
  simulator,
}) => {
  simulator.panel.setValue(...GAIN_ADDRESS, -45);
  const page = await openEngineer({path: EQ_PATH});
  const bandSwitch = page.getByRole('switch', {name: 'Low mid band on'});
  await bandSwitch.click();
  await expectConsoleValue(simulator, GAIN_ADDRESS, 0);

  await bandSwitch.click();

  await expectConsoleValue(simulator, GAIN_ADDRESS, -45);
});

test('Flat asks, then zeroes the bands', async ({openEngineer, simulator}) => {
  simulator.panel.setValue(...GAIN_ADDRESS, 60);
  const page = await openEngineer({path: EQ_PATH});
  await getButton(page, 'Flat').click();
  await getButton(page, 'Flatten').click();

  await expectConsoleValue(simulator, GAIN_ADDRESS, 0);
});

test('a chosen filter reaches the console and gets a point', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: EQ_PATH});
  await getButton(page, 'Filter type: Off').click();
  await getButton(page, 'High-pass').click();

  await expectConsoleValue(simulator, ['input', 1, 'eq_filter_type'], 2);
  await expect(getButton(page, 'Filter point')).toBeVisible();
});

test('a pasted EQ is one undo step', async ({openEngineer, simulator}) => {
  simulator.panel.setValue(...GAIN_ADDRESS, 60);
  simulator.panel.setValue('input', 1, 'eq_filter_type', 2);
  const snapshot = simulator.takeSnapshot(['input']);
  const page = await openEngineer({path: EQ_PATH});
  await getButton(page, 'Copy EQ').click();
  await getButton(page, 'Next channel').click();
  await getButton(page, 'Paste EQ').click();
  await expect
    .poll(() => simulator.diffSnapshot(snapshot))
    .toEqual({
      'input.2.eq_lowmid_gain': {before: 0, after: 60},
      'input.2.eq_filter_type': {before: 0, after: 2},
    });

  await getButton(page, 'Undo').click();

  await expect.poll(() => simulator.diffSnapshot(snapshot)).toEqual({});
});
