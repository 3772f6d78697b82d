const {findFreePort} = require('../dev/harness');
const {getBrowserOrigin} = require('../dev/harness/browser');
const {createTouchScreen, getPoint} = require('../dev/harness/touchScreen');
const {TEST_PIN} = require('../dev/testPin');
const {expect, test, VIEWPORTS} = require('./fixtures');
const {
  dragSlider,
  expectConsoleValue,
  getButton,
  getSlider,
} = require('./support/mixer');
const {
  connectMusician,
  prepareHeadphoneSends,
  RAW_SENDS,
  readRawSends,
  saveMix,
  startListening,
} = require('./support/monitor');

const SILENT_BAND = {1: RAW_SENDS[1], 2: -906, 3: -906, 4: -906};

test.use({
  bridgeOptions: {prepareSimulator: prepareHeadphoneSends, pin: TEST_PIN},
});

function expectRawSends(simulator, bus, expected) {
  return expect.poll(() => readRawSends(simulator, bus)).toEqual(expected);
}

/** Drags from the top of the fader, so that the pointer stays on the page. */
function pullBandDown(page) {
  return dragSlider(getSlider(page, 'Band'), {y: 600}, {y: 0.2});
}

test('a musician reaches Monitor with no PIN, and writes nothing on the way', async ({
  openPage,
  simulator,
}) => {
  const page = await openPage({viewport: VIEWPORTS.phonePortrait});
  await page.goto('/');
  await page.getByRole('link', {name: 'Musician'}).click();
  await startListening(page, 'Singer');
  await expect(page.getByText('Your headphones · AUX 5')).toBeVisible();
  expect(simulator.getMixerWrites()).toEqual([]);
});

test('an empty name is refused beside its field', async ({openMusician}) => {
  const page = await openMusician();
  await getButton(page, 'Start listening').click();
  await expect(page.getByLabel('Your name')).toHaveAccessibleDescription(
    'Enter a name.',
  );
});

test('a bus’s QR code preselects that bus', async ({openMusician}) => {
  const page = await openMusician({path: '/monitor?bus=7'});
  await expect(page.getByRole('group', {name: 'Headphone mix'})).toContainText(
    'AUX 7',
  );
});

test('an occupied bus is not offered', async ({bridge, openMusician}) => {
  await connectMusician(bridge, 'Drummer', 5);
  const page = await openMusician({path: '/monitor?bus=5'});
  await expect(page.getByText('AUX 5 belongs to Drummer')).toBeVisible();
  await expect(page.getByRole('group', {name: 'Headphone mix'})).toContainText(
    'AUX 6',
  );
});

test('a recall restores every raw send, and leaves another musician’s unchanged', async ({
  openMusician,
  simulator,
}) => {
  const [singer, drummer] = [await openMusician(), await openMusician()];
  await startListening(singer, 'Singer');
  await pullBandDown(singer);
  await saveMix(singer, 'Only me');
  await expectRawSends(simulator, 5, SILENT_BAND);
  await startListening(drummer, 'Drummer');
  await saveMix(drummer, 'Everyone');
  await pullBandDown(drummer);
  await expectRawSends(simulator, 6, SILENT_BAND);

  await getButton(drummer, 'Everyone').click();

  await expectRawSends(simulator, 6, RAW_SENDS);
  expect(readRawSends(simulator, 5)).toEqual(SILENT_BAND);
});

test('a claim survives a reload and a restart', async ({
  bridge,
  openMusician,
}) => {
  const page = await openMusician();
  await startListening(page, 'Singer');
  await bridge.restart();
  await bridge.waitForSync();
  await page.reload();
  await expect(getSlider(page, 'Me')).toBeEnabled();
});

test('a musician on a new origin regains their bus and saved mixes', async ({
  bridge,
  openMusician,
}) => {
  const page = await openMusician({path: '/monitor?bus=7'});
  await startListening(page, 'Singer');
  await saveMix(page, 'Ballad');
  const port = await findFreePort();
  await bridge.restart({port});
  await page.goto(`${getBrowserOrigin(port)}/monitor`);

  await getButton(page, 'Singer').click();

  await expect(page.getByText('Your headphones · AUX 7')).toBeVisible();
  await expect(getButton(page, 'Ballad')).toBeVisible();
});

test('a saved mix is renamed from its menu and deleted with a swipe', async ({
  openMusician,
}) => {
  const page = await openMusician();
  await startListening(page, 'Singer');
  await saveMix(page, 'Ballad');
  await getButton(page, 'Edit saved mixes').click();
  await getButton(page, 'More for Ballad').click();
  await getButton(page, 'Rename').click();
  await page.getByLabel('Mix name').fill('Slow song');
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Mix name')).toBeHidden();
  await dragSlider(page.getByRole('listitem').getByText('Slow song'), {
    x: -120,
  });
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Like what you hear?')).toBeVisible();
});

test('Add me fades in a silent channel', async ({openMusician, simulator}) => {
  const page = await openMusician();
  await startListening(page, 'Singer', 'Input 9 In 9');
  await getButton(page, 'Add me').click();
  await expectConsoleValue(simulator, ['input', 9, 'aux5_send_level'], -50);
  expect(simulator.getValue('input', 9, 'aux5_send_switch')).toBe(1);
  expect(simulator.getWrites({name: 'aux5_send_level'}).length).toBeGreaterThan(
    3,
  );
});

test('with Me at its maximum, the band can be turned down', async ({
  openMusician,
  simulator,
}) => {
  const page = await openMusician();
  await startListening(page, 'Singer');
  await dragSlider(getSlider(page, 'Me'), {y: -200});
  await getButton(page, 'Turn the band down').click();
  await expect
    .poll(() => readRawSends(simulator, 5)[2])
    .toBeLessThan(RAW_SENDS[2]);
});

test('scrolling the trims writes nothing, and a trim writes one send', async ({
  openMusician,
  simulator,
}) => {
  const page = await openMusician();
  await startListening(page, 'Singer');
  await getButton(page, 'Trims').click();
  const touchScreen = await createTouchScreen(page);
  await touchScreen.press(
    1,
    await getPoint(getSlider(page, 'Input 4 (In 4) trim')),
  );
  await touchScreen.move({1: {x: 8, y: -150}});
  await touchScreen.release(1);

  await getSlider(page, 'Input 2 (In 2) trim').press('PageDown');

  await expect
    .poll(() => simulator.getMixerWrites())
    .toMatchObject([{section: 'input', number: 2, name: 'aux5_send_level'}]);
});

test('without Wake Lock, Monitor explains the auto-lock setting', async ({
  openMusician,
}) => {
  const page = await openMusician();
  await startListening(page, 'Singer');
  expect(await page.evaluate(() => navigator.wakeLock)).toBeUndefined();
  await expect(page.getByText('Auto-Lock')).toBeVisible();
});

test('with Wake Lock, Monitor keeps the screen on', async ({page}) => {
  await page.addInitScript(() => {
    navigator.wakeLock = {
      async request(type) {
        window.wakeLockType = type;
        return {release() {}};
      },
    };
  });
  await page.goto('/monitor');
  await startListening(page, 'Singer');
  expect(await page.evaluate(() => window.wakeLockType)).toBe('screen');
  await expect(page.getByText('Auto-Lock')).toBeHidden();
});

test('a musician loads no engineer screen', async ({page}) => {
  const scripts = [];
  page.on(
    'response',
    response => response.url().endsWith('.js') && scripts.push(response.text()),
  );
  await page.goto('/monitor');
  await startListening(page, 'Singer');
  const code = (await Promise.all(scripts)).join('\n');
  expect(code).toContain('Start listening');
  expect(code).not.toMatch(
    /Sends on Fader|Set up headphones|Mute all headphones/,
  );
});

test('an app scene recall leaves a claimed bus alone', async ({
  bridge,
  simulator,
}) => {
  const engineer = await bridge.connectClient();
  await engineer.call('project', {action: 'create', name: 'Gig'});
  const {id} = await engineer.call('scene', {action: 'store', name: 'Verse'});
  const singer = await connectMusician(bridge, 'Singer', 5, ['inputs.1']);
  await singer.call('monitor', {action: 'set', bandLevel: 0});
  await engineer.set('inputs.2.sends.6', 0);
  await expectRawSends(simulator, 5, SILENT_BAND);
  await expectConsoleValue(simulator, ['input', 2, 'aux6_send_level'], -906);

  await engineer.call('scene', {action: 'recall', id});

  await expectRawSends(simulator, 6, RAW_SENDS);
  expect(singer.state['inputs.2.sends.5']).toBe(0);
  expect(readRawSends(simulator, 5)).toEqual(SILENT_BAND);
});

test.describe('on a console that cannot report its sends', () => {
  test.use({bridgeOptions: {simulatorOptions: {model: 'vs-1680'}}});

  test('the musician is told what to do, and Band moves only the sends that were set', async ({
    openMusician,
    simulator,
  }) => {
    const page = await openMusician();
    await startListening(page, 'Singer');
    await expect(page.getByText('cannot report its levels')).toBeVisible();
    simulator.panel.setValue('track', 2, 'aux_send_level', 90);
    await expect(page.getByText('1 set, 25 unknown')).toBeVisible();

    await pullBandDown(page);

    await expectConsoleValue(simulator, ['track', 2, 'aux_send_level'], 0);
    const writtenChannels = simulator
      .getMixerWrites()
      .map(({section, number}) => `${section}.${number}`);
    expect(new Set(writtenChannels)).toEqual(new Set(['track.2']));
  });
});
