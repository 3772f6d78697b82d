const {expect, test} = require('./fixtures');
const {
  dragSlider,
  expectConsoleToMatch,
  expectConsoleValue,
  getButton,
  getSlider,
} = require('./support/mixer');

async function renameChannel(page, currentName, name) {
  await getButton(page, `Rename ${currentName}`).click();
  await page.getByLabel('Name', {exact: true}).fill(name);
  await getButton(page, 'Save').click();
}

test('linked channels 1 and 2: pan 1 hard left sends 2 hard right', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: '/channel/inputs.1'});
  await getButton(page, 'Link to Input 2').click();
  await page.getByRole('link', {name: 'Back to the Mixer'}).click();
  await dragSlider(getSlider(page, 'Input 1 pan'), {x: -120});

  await expectConsoleValue(simulator, ['input', 1, 'pan'], 1);
  await expectConsoleValue(simulator, ['input', 2, 'pan'], 127);
  await expect(getSlider(page, 'Input 2 pan')).toHaveAttribute(
    'aria-valuetext',
    'R63',
  );
});

test('a pair that the console links is driven through its offset fader', async ({
  openEngineer,
  simulator,
}) => {
  simulator.panel.setValue('input', 1, 'link', 1);
  simulator.panel.setValue('input', 2, 'link', 1);
  const page = await openEngineer({path: '/channel/inputs.2'});
  await expect(getButton(page, 'Link to Input 1')).toBeDisabled();
  const fader = getSlider(page, 'Input 2 fader');
  await dragSlider(fader, {y: 80});

  await expectConsoleToMatch(
    simulator,
    ['input', 1, 'offset_fader_level'],
    fader,
  );
  expect(simulator.getWrites({name: 'fader_level'})).toEqual([]);
});

test('a DCA pulled to the bottom and back restores its members exactly', async ({
  openEngineer,
  simulator,
}) => {
  const levels = [-121, 43, -803];
  const readLevels = () =>
    levels.map((_, index) =>
      simulator.getValue('input', index + 1, 'fader_level'),
    );
  const page = await openEngineer({path: '/channel/dcas.1'});
  for (const [index, level] of levels.entries()) {
    simulator.panel.setValue('input', index + 1, 'fader_level', level);
    await getButton(page, `Input ${index + 1}`).click();
  }
  await expect(page.getByText('3 channels')).toBeVisible();

  await dragSlider(getSlider(page, 'DCA 1 fader'), {y: 400}, {y: 0.1});
  await expect.poll(() => Math.max(...readLevels())).toBeLessThan(-905);
  await page.getByRole('button', {name: 'Type DCA 1 fader'}).click();
  await page.keyboard.type('0\n');

  await expect.poll(readLevels).toEqual(levels);
});

test('a name, a colour and groups survive a restart', async ({
  openEngineer,
  bridge,
}) => {
  const name = '<i>ドラム</i>';
  const page = await openEngineer({path: '/channel/tracks.3'});
  for (const choice of ['Pink', 'DCA 2', 'Group 4']) {
    await getButton(page, choice).click();
  }
  await renameChannel(page, 'Track 3', name);
  await expect(page.getByRole('dialog')).toBeHidden();

  await bridge.restart();
  await bridge.waitForSync();
  await page.reload();

  await expect(getButton(page, `Rename ${name}`)).toHaveText(name);
  for (const choice of ['Pink', 'DCA 2', 'Group 4']) {
    await expect(getButton(page, choice)).toHaveAttribute(
      'aria-pressed',
      'true',
    );
  }
});

test('a name that is too long is refused beside the field', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path: '/channel/inputs.1'});
  await renameChannel(page, 'Input 1', 'Thirteen char');

  await expect(page.getByText('Use at most 12 characters.')).toBeVisible();
});

test('a send, its switch and its pan reach the console', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: '/channel/fxReturns.1/sends'});
  const send = getSlider(page, 'Send to AUX 6');
  await dragSlider(send, {x: 200}, {x: 0.1});
  await page.getByRole('switch', {name: 'Send to AUX 6 on'}).click();
  await dragSlider(getSlider(page, 'Pan in AUX 5/6'), {x: -300});

  const address = ['fx_return', 1];
  await expectConsoleToMatch(simulator, [...address, 'aux6_send_level'], send);
  await expectConsoleValue(simulator, [...address, 'aux6_send_switch'], 1);
  await expectConsoleValue(simulator, [...address, 'aux5_6_send_pan'], 1);
});

test('the next channel opens on the same tab', async ({openEngineer}) => {
  const page = await openEngineer({path: '/channel/tracks.8/dynamics'});
  await getButton(page, 'Next channel').click();

  await expect(page).toHaveURL('/channel/tracks.9/dynamics');
});

test('undo reverts a whole drag, also after a reload', async ({
  openEngineer,
  simulator,
}) => {
  const address = ['input', 1, 'fader_level'];
  simulator.panel.setValue(...address, -121);
  const page = await openEngineer();
  const fader = getSlider(page, 'Input 1 fader');
  await dragSlider(fader, {y: 80});
  await expectConsoleToMatch(simulator, address, fader);

  await page.reload();
  await getButton(page, 'Undo').click();

  await expectConsoleValue(simulator, address, -121);
});

test('undo leaves a later panel move alone, and says so', async ({
  openEngineer,
  simulator,
}) => {
  const address = ['input', 1, 'fader_level'];
  const page = await openEngineer();
  const fader = getSlider(page, 'Input 1 fader');
  await getButton(page, 'Mute Input 2').click();
  await dragSlider(fader, {y: 80});
  await expectConsoleToMatch(simulator, address, fader);
  simulator.panel.setValue(...address, 33);
  await expect(fader).toHaveAttribute('aria-valuenow', '3.3');

  await getButton(page, 'Undo').click();

  await expect(page.getByText('has been changed since')).toBeVisible();
  expect(simulator.getValue(...address)).toBe(33);
});

test.describe('Name all', () => {
  test.beforeEach(async ({page}) => {
    await page.goto('/channel/inputs.1');
    await getButton(page, 'Name all').click();
  });

  test('Enter moves to the next channel, and one Undo reverts every name', async ({
    page,
    bridge,
  }) => {
    const client = await bridge.connectClient();
    await page.keyboard.type('Kick\nSnare');
    await getButton(page, 'Save').click();
    await client.waitForValue('inputs.1.name', 'Kick');
    await client.waitForValue('inputs.2.name', 'Snare');

    await getButton(page, 'Undo').click();
    await client.waitForValue('inputs.1.name', '');
    await client.waitForValue('inputs.2.name', '');
  });

  test('a name that is too long is refused beside its field, and the others stay typed', async ({
    page,
  }) => {
    await page.keyboard.type('Kick\nSnare drum bottom');
    await getButton(page, 'Save').click();

    await expect(
      page.getByLabel('In 2', {exact: true}),
    ).toHaveAccessibleDescription('Use at most 12 characters.');
    await expect(page.getByLabel('In 1', {exact: true})).toHaveValue('Kick');
  });
});
