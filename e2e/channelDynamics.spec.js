const {expect, test} = require('./fixtures');
const {
  dragSlider,
  expectConsoleToMatch,
  expectConsoleValue,
  getButton,
  getSlider,
} = require('./support/mixer');

const DYNAMICS_PATH = '/channel/inputs.1/dynamics';

test('the points of the curve set threshold, ratio and gain', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: DYNAMICS_PATH});
  await dragSlider(getButton(page, 'Compressor threshold point'), {x: 50});
  await dragSlider(getButton(page, 'Compressor ratio point'), {y: 300});
  await dragSlider(getButton(page, 'Compressor gain point'), {y: -200});

  await expectConsoleValue(simulator, ['input', 1, 'dynamics_cmp_ratio'], 13);
  await expectConsoleValue(simulator, ['input', 1, 'dynamics_cmp_level'], 60);
  const address = ['input', 1, 'dynamics_cmp_threshold'];
  await expectConsoleToMatch(
    simulator,
    address,
    getSlider(page, 'Compressor threshold'),
  );
  expect(simulator.getValue(...address)).toBeGreaterThan(-240);
});

test('the dot follows the level along the curve', async ({
  openEngineer,
  simulator,
}) => {
  simulator.setSignal('input', 1, {levelDb: -40, isSteady: true});
  const page = await openEngineer({path: DYNAMICS_PATH});
  const dot = page.getByTestId('live-level');
  await expect(dot).toBeVisible();
  const quietX = (await dot.boundingBox()).x;

  simulator.setSignal('input', 1, {levelDb: -10, isSteady: true});

  await expect
    .poll(async () => (await dot.boundingBox())?.x)
    .toBeGreaterThan(quietX + 100);
});

test('"Both" asks before it takes the dynamics from the tracks', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: DYNAMICS_PATH});
  await page.getByRole('tab', {name: 'Both'}).click();
  await expect(page.getByText('on every track?')).toBeVisible();
  expect(simulator.getMixerWrites()).toEqual([]);

  await getButton(page, 'Use both').click();

  await expectConsoleValue(simulator, ['input', 1, 'dynamics_type'], 2);
});

test('pasted dynamics keep a gain that auto gain would limit', async ({
  openEngineer,
  simulator,
}) => {
  simulator.panel.setValue('input', 1, 'dynamics_cmp_auto_gain', 0);
  simulator.panel.setValue('input', 1, 'dynamics_cmp_level', 120);
  const page = await openEngineer({path: DYNAMICS_PATH});
  await getButton(page, 'Copy dynamics').click();
  await getButton(page, 'Next channel').click();
  await getButton(page, 'Paste dynamics').click();

  await expectConsoleValue(simulator, ['input', 2, 'dynamics_cmp_level'], 120);
});
