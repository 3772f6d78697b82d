const {VIEWPORTS, expect, test} = require('./fixtures');
const {
  dragSlider,
  expectConsoleToMatch,
  expectConsoleValue,
  getButton,
  getSlider,
} = require('./support/mixer');

test.describe('Sends on Fader', () => {
  test('a fader writes the send of the chosen bus and nothing else', async ({
    openEngineer,
    simulator,
  }) => {
    const page = await openEngineer();
    await getButton(page, 'Sends on Fader').click();
    await getButton(page, 'Bus: AUX 1').click();
    await getButton(page, 'AUX 5').click();
    const fader = getSlider(page, 'Input 1 send to AUX 5');
    await dragSlider(fader, {y: -60});

    await expectConsoleToMatch(
      simulator,
      ['input', 1, 'aux5_send_level'],
      fader,
    );
    expect(
      new Set(simulator.getMixerWrites().map(write => write.name)),
    ).toEqual(new Set(['aux5_send_level']));
    await expect(page).toHaveURL('/mixer/inputs/1?bus=5');
  });

  test('the bus master replaces the master', async ({
    openEngineer,
    simulator,
  }) => {
    const page = await openEngineer({path: '/mixer/inputs/1?bus=5'});
    await dragSlider(getSlider(page, 'AUX 5 fader'), {y: 60});

    await expectConsoleToMatch(
      simulator,
      ['master', 1, 'aux5_master_level'],
      getSlider(page, 'AUX 5 fader'),
    );
    await expect(getSlider(page, 'Master fader')).toBeHidden();
  });

  test('leaving it restores the main faders', async ({
    openEngineer,
    simulator,
  }) => {
    simulator.panel.setValue('input', 1, 'fader_level', -77);
    const page = await openEngineer({path: '/mixer/inputs/1?bus=5'});
    await getButton(page, 'Sends on Fader').click();

    await expect(getSlider(page, 'Input 1 fader')).toHaveAttribute(
      'aria-valuetext',
      '−7.7 dB',
    );
  });
});

test.describe('groups', () => {
  test.use({bridgeOptions: {withDemo: true}});

  test('a DCA offsets its members', async ({openEngineer, simulator}) => {
    const initialLevel = simulator.getValue('input', 2, 'fader_level');
    const page = await openEngineer({path: '/mixer/dcas'});
    await page.getByRole('button', {name: 'Type Drums fader'}).click();
    await page.keyboard.type('6\n');

    await expectConsoleValue(
      simulator,
      ['input', 2, 'fader_level'],
      initialLevel - 60,
    );
  });

  test("a DCA's name opens its detail", async ({openEngineer}) => {
    const page = await openEngineer({path: '/mixer/dcas'});
    await page.getByRole('link', {name: 'Guitars'}).click();

    await expect(page).toHaveURL(/\/channel\/dcas\.2/);
  });

  test('a mute group mutes its members, whose strips say so', async ({
    openEngineer,
    simulator,
  }) => {
    const page = await openEngineer();
    await getButton(page, 'Mute group Drums').click();

    await expectConsoleValue(simulator, ['input', 2, 'mute'], 1);
    await expect(getButton(page, 'Mute Snare, muted by a group')).toHaveText(
      'Group mute',
    );
  });

  test('a renamed mute group shows its name as typed', async ({
    openEngineer,
  }) => {
    const page = await openEngineer();
    await getButton(page, 'All mute groups').click();
    await getButton(page, 'Rename Group 8').click();
    await page.getByLabel('Name', {exact: true}).fill('<b>Хор</b>');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Mute group <b>Хор</b>')).toBeVisible();
  });

  test('a name being typed survives a rotation', async ({openEngineer}) => {
    const page = await openEngineer();
    await getButton(page, 'All mute groups').click();
    await getButton(page, 'Rename Group 8').click();
    await page.getByLabel('Name', {exact: true}).fill('Choir');
    await page.setViewportSize(VIEWPORTS.phonePortrait);
    await expect(getButton(page, 'Mute group FX')).toHaveCount(1);

    await expect(page.getByLabel('Name', {exact: true})).toHaveValue('Choir');
  });

  test('strips show their link and their groups on the console', async ({
    openEngineer,
    simulator,
  }) => {
    const strip = (await openEngineer()).getByRole('group', {name: 'OH L'});
    simulator.panel.setValue('input', 3, 'group', 1);

    await expect(
      strip.getByRole('img', {name: 'Linked to In 4'}),
    ).toBeVisible();
    await expect(strip.getByRole('img', {name: 'fader group 2'})).toBeVisible();
  });
});
