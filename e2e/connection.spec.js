const {getBrowserOrigin} = require('../dev/harness/browser');
const {TEST_PIN} = require('../dev/testPin');
const {expect, test: baseTest} = require('./fixtures');
const {startFaultyProxy} = require('./support/faultyProxy');
const {
  dragSlider,
  expectNoWrites,
  getButton,
  getSlider,
} = require('./support/mixer');

const test = baseTest.extend({
  async faultyProxy({bridge}, provide) {
    const faultyProxy = await startFaultyProxy(bridge.port);
    await provide(faultyProxy);
    faultyProxy.close();
  },
  async baseURL({faultyProxy}, provide) {
    await provide(getBrowserOrigin(faultyProxy.port));
  },
});

const getBanner = (page, text) =>
  page.getByRole('alert').filter({hasText: text});

async function openMixer(page) {
  await page.goto('/mixer');
  const fader = getSlider(page, 'Input 1 fader');
  await expect(fader).toBeEnabled();
  return fader;
}

test('unplugging disables the controls in place, and replugging reads the console again', async ({
  page,
  simulator,
}) => {
  const fader = await openMixer(page);
  const box = await fader.boundingBox();
  simulator.unplug();
  await expect(getBanner(page, 'Console disconnected')).toBeVisible();
  await expect(fader).toBeDisabled();
  expect(await fader.boundingBox()).toEqual(box);

  simulator.setValue('input', 1, 'fader_level', -77);
  simulator.replug();
  await expect(fader).toHaveAttribute('aria-valuetext', '−7.7 dB');
  await expect(fader).toBeEnabled();
  await expect(getBanner(page, 'Console disconnected')).toBeHidden();
});

test('a socket that is open but silent is replaced', async ({
  page,
  faultyProxy,
  simulator,
}) => {
  const fader = await openMixer(page);
  faultyProxy.stallHandshakes(1);
  faultyProxy.silenceWebSockets();
  simulator.panel.setValue('input', 1, 'fader_level', -77);

  await expect(getBanner(page, 'Reconnecting')).toBeVisible();
  await expect(fader).toHaveAttribute('aria-valuetext', '−7.7 dB');
  await expect(getBanner(page, 'Reconnecting')).toBeHidden();
});

test('a stalled handshake is abandoned, leaving one live socket', async ({
  page,
  faultyProxy,
}) => {
  faultyProxy.stallHandshakes(1);
  await openMixer(page);

  await expect.poll(faultyProxy.countWebSockets).toBe(1);
});

test('moves made without a link never reach the console', async ({
  page,
  faultyProxy,
  simulator,
}) => {
  const fader = await openMixer(page);
  const levelText = await fader.getAttribute('aria-valuetext');
  faultyProxy.stallHandshakes(Infinity);
  faultyProxy.silenceWebSockets();
  await dragSlider(fader, {y: 100});
  await expect(getBanner(page, 'Reconnecting')).toBeVisible();
  await fader.press('ArrowDown');
  await getButton(page, 'Mute Input 1').click({force: true});
  faultyProxy.stallHandshakes(0);

  await expect(fader).toBeEnabled();
  await expect(fader).toHaveAttribute('aria-valuetext', levelText);
  await expectNoWrites(page, simulator);
});

test('Record pressed without a link never reaches the console', async ({
  page,
  faultyProxy,
  simulator,
}) => {
  await page.goto('/daw');
  await getButton(page, 'Arm Track 3').click();
  await getButton(page, 'Record').click();
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  faultyProxy.stallHandshakes(Infinity);
  faultyProxy.silenceWebSockets();
  await getButton(page, 'Start recording').click();
  await expect(getBanner(page, 'Reconnecting')).toBeVisible();
  await expect(getButton(page, 'Record')).toBeDisabled();
  await page.keyboard.press('r');
  faultyProxy.stallHandshakes(0);
  await expect(getBanner(page, 'Reconnecting')).toBeHidden();

  // Transport commands keep their order, so a buffered Record would precede Play.
  await getButton(page, 'Play').click();
  await expect.poll(() => simulator.getTransport().state).toBe('playing');
  expect(simulator.getTakes()).toEqual([]);
});

test.describe('with a PIN', () => {
  test.use({bridgeOptions: {pin: TEST_PIN}});

  test('becoming visible takes a snapshot without asking for the PIN', async ({
    openEngineer,
  }) => {
    const page = await openEngineer();
    const socketPromise = page.waitForEvent('websocket');
    await page.reload();
    const socket = await socketPromise;
    await expect(getSlider(page, 'Input 1 fader')).toBeEnabled();

    const snapshot = socket.waitForEvent('framereceived', ({payload}) =>
      payload.includes('"isSnapshot":true'),
    );
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await snapshot;
    await expect(getSlider(page, 'Input 1 fader')).toBeEnabled();
  });

  test('the page recovers from a server crash', async ({
    openEngineer,
    bridge,
  }) => {
    const page = await openEngineer();
    await expect(getSlider(page, 'Input 1 fader')).toBeEnabled();
    await bridge.kill();
    await expect(getBanner(page, 'Reconnecting')).toBeVisible();
    await bridge.restart();

    await expect(getSlider(page, 'Input 1 fader')).toBeEnabled();
  });
});
