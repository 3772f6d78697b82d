const {expect, test, VIEWPORTS} = require('./fixtures');
const {getTimeCode, goToTime, readRegion} = require('./support/daw');
const {expectConsoleValue, getButton, getSlider} = require('./support/mixer');

const path = '/daw';

function expectTransport(simulator, state) {
  return expect.poll(() => simulator.getTransport().state).toBe(state);
}

test('Play advances the time code, and Loop draws its region, on every client', async ({
  openEngineer,
  simulator,
}) => {
  const pages = [await openEngineer({path}), await openEngineer({path})];

  await getButton(pages[0], 'Play').click();
  for (const page of pages) {
    await expect(getTimeCode(page)).toHaveText(/^00:00:(0[1-9]|[1-5]\d):\d\d$/);
  }

  await getButton(pages[0], 'Loop').click();
  await expectConsoleValue(simulator, ['punch_loop', 1, 'loop_switch'], 1);
  for (const page of pages) {
    await expect(getSlider(page, 'Loop region')).toBeVisible();
    await expect(getButton(page, 'Loop')).toHaveAttribute(
      'aria-pressed',
      'true',
    );
  }
});

test('someone alone on a phone punches in on a new V-Track', async ({
  openEngineer,
  simulator,
}) => {
  const viewport = VIEWPORTS.phonePortrait;
  const page = await openEngineer({path, viewport, hasTouch: true});
  await getButton(page, 'Arm Track 3').tap();
  await getButton(page, 'Track 3, V-Track 1').tap();
  await getButton(page, 'V2').tap();
  await goToTime(page, '0:06');
  await expect(getTimeCode(page)).toHaveText('00:00:06:00');
  await getButton(page, 'Auto Punch').tap();
  await expect(getSlider(page, 'Auto Punch region')).toBeVisible();
  await getButton(page, 'Retake').tap();
  await expect(getTimeCode(page)).toHaveText('00:00:02:00');

  await getButton(page, 'Record').tap();
  await expect(page.getByRole('alertdialog')).toContainText(
    'Track 3 V-Track 2',
  );
  await getButton(page, 'Start recording').tap();

  await expect
    .poll(() => simulator.getTakes(), {timeout: 15000})
    .toMatchObject([{tracks: [{track: 3, vTrack: 2}]}]);
  expect(readRegion(simulator, ['auto_punch_in'])).toEqual([6]);
});

test('Record with no armed track says how to arm one', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path});
  await getButton(page, 'Record').click();

  await expect(page.getByRole('dialog')).toContainText('No track is armed');
  await expect(getButton(page, 'Start recording')).toBeHidden();
});

test.describe('during a take', () => {
  test.beforeEach(({simulator}) => {
    simulator.panel.setValue('input', 1, 'assign_track_select', 2);
    simulator.panel.setValue('track', 3, 'track_status', 2);
    simulator.panel.record();
  });

  test('what would spoil it is disabled or refused', async ({openEngineer}) => {
    const page = await openEngineer({path});
    for (const name of ['Rewind', 'Fast forward', 'Loop', 'Arm Track 4']) {
      await expect(getButton(page, name)).toBeDisabled();
    }
    await expect(getSlider(page, 'Jog wheel')).toBeDisabled();

    await page.getByTestId('ruler').click();
    await expect(page.getByText('That would spoil the take')).toBeVisible();
  });

  test('Record punches out and playback continues', async ({
    openEngineer,
    simulator,
  }) => {
    const page = await openEngineer({path});
    await getButton(page, 'Punch out').click();

    await expectTransport(simulator, 'playing');
  });

  test('the Mixer marks the feeding strip and has Stop', async ({
    openEngineer,
    simulator,
  }) => {
    const page = await openEngineer({path: '/mixer/inputs/1'});
    await expect(page.getByRole('img', {name: /armed track/})).toHaveCount(1);
    await expect(getButton(page, 'Stop recording')).toHaveText(/00:00:\d\d/);

    await getButton(page, 'Stop recording').click();
    await expectTransport(simulator, 'stopped');
    await expect(getButton(page, 'Stop recording')).toBeHidden();
  });
});

test('Space plays and stops without pressing the focused button', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path});
  await expect(getButton(page, 'Arm Track 1')).toBeEnabled();
  await getButton(page, 'Arm Track 1').focus();

  await page.keyboard.press('Space');
  await expect(getButton(page, 'Stop playback')).toBeVisible();
  await page.keyboard.press('Space');

  await expectTransport(simulator, 'stopped');
  expect(simulator.getMixerWrites()).toEqual([]);
});

test('half a turn of the jog wheel moves four seconds', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path});
  await goToTime(page, '10');
  await expect(getSlider(page, 'Jog wheel')).toBeEnabled();
  const {x, y, width} = await getSlider(page, 'Jog wheel').boundingBox();
  const moveToAngle = angle =>
    page.mouse.move(
      x + width * (0.5 + 0.4 * Math.cos(angle)),
      y + width * (0.5 + 0.4 * Math.sin(angle)),
    );

  await moveToAngle(0);
  await page.mouse.down();
  for (let step = 1; step <= 12; step++) {
    await moveToAngle((step * Math.PI) / 12);
  }
  await page.mouse.up();

  await expect.poll(() => simulator.getTransport().seconds).toBeCloseTo(14, 1);
});

test('the options reach the metronome and the record monitor', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path});
  await getButton(page, 'Recording options').click();
  await page.getByRole('tab', {name: 'On', exact: true}).click();
  await page.getByRole('tab', {name: 'Source'}).click();

  await expectConsoleValue(simulator, ['metronome', 1, 'metronome_out'], 1);
  await expectConsoleValue(simulator, ['play_record', 1, 'record_monitor'], 1);
});

test.describe('VS-1680', () => {
  test.use({bridgeOptions: {simulatorOptions: {model: 'vs-1680'}}});

  test('Record says that the armed tracks are unknown', async ({
    openEngineer,
    simulator,
  }) => {
    const page = await openEngineer({path});
    await getButton(page, 'Arm Track 2, status unknown').click();
    await getButton(page, 'Record').click();
    await expect(page.getByRole('alertdialog')).toContainText(
      'does not report which tracks are armed',
    );
    await getButton(page, 'Start recording').click();

    await expect
      .poll(() => simulator.getTakes())
      .toMatchObject([{tracks: [{track: 2}]}]);
  });

  test('markers appear once the sample rate is chosen', async ({
    openEngineer,
    simulator,
  }) => {
    simulator.panel.addMarker(60);
    const page = await openEngineer({path});
    await getButton(page, 'Choose').click();
    await page.getByRole('tab', {name: '44.1 kHz'}).click();
    await getButton(page, 'Close').click();
    await getButton(page, 'Go to Marker 1').click({timeout: 15000});

    await expect.poll(() => simulator.getTransport().seconds).toBeCloseTo(60);
  });
});
