const {VIEWPORTS, expect, test} = require('./fixtures');
const {expectAccessible} = require('./support/accessibility');
const {
  dragSlider,
  expectConsoleToMatch,
  expectConsoleValue,
  getButton,
  getSlider,
  readSlider,
} = require('./support/mixer');

test.use({bridgeOptions: {waitsForSync: false}});

test('a fader move reaches the console and a second tablet', async ({
  openEngineer,
  simulator,
}) => {
  const fader = getSlider(
    await openEngineer({path: '/mixer/tracks'}),
    'Track 3 fader',
  );
  const otherFader = getSlider(
    await openEngineer({path: '/mixer/tracks'}),
    'Track 3 fader',
  );
  await dragSlider(fader, {y: 80});

  expect(await readSlider(fader)).toBeLessThan(-5);
  await expectConsoleToMatch(simulator, ['track', 3, 'fader_level'], fader);
  await expect.poll(() => readSlider(otherFader)).toBe(await readSlider(fader));
});

test('a move on the console panel reaches every client', async ({
  openEngineer,
  simulator,
}) => {
  const faders = [
    getSlider(await openEngineer(), 'Input 2 fader'),
    getSlider(await openEngineer(), 'Input 2 fader'),
  ];
  await expect(faders[1]).toBeEnabled();
  simulator.panel.setValue('input', 2, 'fader_level', -123);

  for (const fader of faders) {
    await expect(fader).toHaveAttribute('aria-valuetext', '−12.3 dB');
  }
});

test('page 2 of Tracks shows tracks 9 to 16', async ({openEngineer}) => {
  const page = await openEngineer();
  await page.getByRole('tab', {name: 'Tracks'}).click();
  await getButton(page, 'Next page').click();

  await expect(
    page.getByRole('link', {name: /^Track \d+ Tr/}).locator('strong'),
  ).toHaveText(
    [9, 10, 11, 12, 13, 14, 15, 16].map(number => `Track ${number}`),
  );
});

test('reload and Back keep the view', async ({openEngineer}) => {
  const page = await openEngineer({path: '/mixer/tracks/2'});
  await getButton(page, 'Channels 17–24').click();
  await page.reload();
  await expect(getSlider(page, 'Track 17 fader')).toBeVisible();
  await page.goBack();

  await expect(getSlider(page, 'Track 9 fader')).toBeVisible();
});

test('the Mixer reopens on the page that was left', async ({openEngineer}) => {
  const page = await openEngineer({path: '/mixer/tracks/2'});
  await page.getByRole('link', {name: 'Projects'}).click();
  await page.getByRole('link', {name: 'Mixer', exact: true}).click();

  await expect(page).toHaveURL('/mixer/tracks/2');
});

test('mute reaches the console', async ({openEngineer, simulator}) => {
  const button = getButton(await openEngineer(), 'Mute Input 4');
  await button.click();

  await expectConsoleValue(simulator, ['input', 4, 'mute'], 1);
  await expect(button).toHaveAttribute('aria-pressed', 'true');
});

test('Clear Solo clears a solo on another page', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer();
  await getButton(page, 'Solo Input 4').click();
  await expectConsoleValue(simulator, ['input', 4, 'solo'], 1);
  await getButton(page, 'Next page').click();
  await getButton(page, 'Clear solo').click();

  await expectConsoleValue(simulator, ['input', 4, 'solo'], 0);
});

test('a clip stays lit until it is tapped', async ({
  openEngineer,
  bridge,
  simulator,
}) => {
  const indicator = (await openEngineer()).getByRole('button', {
    name: 'Input 1 clipped',
  });
  const client = await bridge.connectClient();
  await client.call('view', {section: 'inputs', channelIds: []});
  simulator.setSignal('input', 1, {levelDb: 0, isSteady: true});
  await expect(indicator).toBeVisible();
  simulator.setSignal('input', 1, {levelDb: -30, isSteady: true});
  await expect
    .poll(() => client.meterFrames.at(-1)?.levels?.[0])
    .toBeLessThan(-20);

  await indicator.click();
  await expect(indicator).toBeHidden();
});

test('one undo reverts a whole drag, and redo restores it', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer();
  const address = ['input', 1, 'fader_level'];
  const initialLevel = simulator.getValue(...address);
  await dragSlider(getSlider(page, 'Input 1 fader'), {y: 80});
  await expectConsoleToMatch(
    simulator,
    address,
    getSlider(page, 'Input 1 fader'),
  );
  const draggedLevel = simulator.getValue(...address);

  await getButton(page, 'Undo').click();
  await expectConsoleValue(simulator, address, initialLevel);
  await expect(getButton(page, 'Redo')).toBeEnabled();
  await page.keyboard.press('Control+Shift+Z');
  await expectConsoleValue(simulator, address, draggedLevel);
});

test('a low bridge battery warns until it is charging', async ({
  openEngineer,
  bridge,
}) => {
  const warning = (await openEngineer()).getByText('battery is at 20%');
  await bridge.owner.put('/battery', {level: 20, isCharging: false});
  await expect(warning).toBeVisible();
  await bridge.owner.put('/battery', {level: 20, isCharging: true});

  await expect(warning).toBeHidden();
});

test.describe('with the demo song', () => {
  test.use({bridgeOptions: {withDemo: true}});

  test('every size shows all eight strips and the master', async ({
    openEngineer,
  }) => {
    const page = await openEngineer();
    const faders = page.getByRole('slider', {name: /fader$/});
    for (const viewport of Object.values(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await expect(faders).toHaveCount(9);
      for (const fader of await faders.all()) {
        await expect(fader).toBeInViewport({ratio: 0.99});
      }
    }
  });

  for (const name of ['tabletLandscape', 'phonePortrait']) {
    test(`the Mixer and its sheets are accessible at size ${name}`, async ({
      openEngineer,
    }) => {
      const page = await openEngineer({viewport: VIEWPORTS[name]});
      await getButton(page, 'Mute Kick').click();
      await expectAccessible(page);
      await getButton(page, 'Sends on Fader').click();
      await expectAccessible(page);
      await getButton(page, 'All mute groups').click();
      await expectAccessible(page);
    });
  }
});
