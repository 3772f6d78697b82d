const {createTouchScreen, getPoint} = require('../dev/harness/touchScreen');
const {expect, test, VIEWPORTS} = require('./fixtures');
const {expectAccessible} = require('./support/accessibility');
const {
  dragSlider,
  expectConsoleToMatch,
  expectConsoleValue,
  expectNoWrites,
  getButton,
  getSlider,
  readSlider,
} = require('./support/mixer');

const LEVEL_ADDRESS = ['input', 1, 'fader_level'];
const INITIAL_LEVEL_DB = -20;

function prepareSimulator(simulator) {
  for (const number of [1, 2, 3, 4]) {
    simulator.setValue('input', number, 'fader_level', INITIAL_LEVEL_DB * 10);
  }
}

test.use({
  hasTouch: true,
  bridgeOptions: {prepareSimulator, waitsForSync: false},
});

test.beforeEach(async ({page}) => {
  await page.goto('/mixer');
  await expect(getSlider(page, 'Input 8 fader')).toBeEnabled();
});

test.describe('dragging', () => {
  test('taps at the top of a fader write nothing', async ({
    page,
    simulator,
  }) => {
    const {x, y} = await getPoint(getSlider(page, 'Input 1 fader'), {y: 0.08});
    await page.touchscreen.tap(x, y);
    await page.mouse.dblclick(x, y);

    await expectNoWrites(page, simulator);
  });

  test('equal distances give equal changes wherever they start', async ({
    page,
  }) => {
    await dragSlider(getSlider(page, 'Input 1 fader'), {y: -60}, {y: 0.2});
    await dragSlider(getSlider(page, 'Input 2 fader'), {y: -60}, {y: 0.9});

    const levelDb = await readSlider(getSlider(page, 'Input 1 fader'));
    expect(levelDb).toBeGreaterThan(INITIAL_LEVEL_DB);
    expect(await readSlider(getSlider(page, 'Input 2 fader'))).toBe(levelDb);
  });

  test('a swipe or scroll across the strips writes nothing', async ({
    page,
    simulator,
  }) => {
    const touchScreen = await createTouchScreen(page);
    const point = await getPoint(getSlider(page, 'Input 1 fader'));
    await touchScreen.press(1, point);
    await touchScreen.move({1: {x: 600, y: 60}}, 30);
    await touchScreen.release(1);
    await page.mouse.move(point.x, point.y);
    await page.mouse.wheel(300, 300);

    await expectNoWrites(page, simulator);
  });

  test('four fingers move four faders, and lifting one leaves the rest', async ({
    page,
    simulator,
  }) => {
    const touchScreen = await createTouchScreen(page);
    const faders = [1, 2, 3, 4].map(number =>
      getSlider(page, `Input ${number} fader`),
    );
    for (const [index, fader] of faders.entries()) {
      await touchScreen.press(index + 1, await getPoint(fader));
    }
    await touchScreen.move({1: {y: -30}, 2: {y: -30}, 3: {y: -60}, 4: {y: 30}});
    await touchScreen.release(1);
    await touchScreen.move({2: {y: -90}, 3: {y: -30}, 4: {y: 20}});
    for (const id of [2, 3, 4]) {
      await touchScreen.release(id);
    }

    const [first, second, third, fourth] = await Promise.all(
      faders.map(readSlider),
    );
    const ascendingLevels = [fourth, INITIAL_LEVEL_DB, first, third, second];
    expect(ascendingLevels).toEqual(
      [...new Set(ascendingLevels)].sort((left, right) => left - right),
    );
    for (const [index, fader] of faders.entries()) {
      await expectConsoleToMatch(
        simulator,
        ['input', index + 1, 'fader_level'],
        fader,
      );
    }
    expect(
      await page.evaluate(() => [visualViewport.scale, visualViewport.pageTop]),
    ).toEqual([1, 0]);
  });

  test('a second finger mutes while the first holds a fader', async ({
    page,
    simulator,
  }) => {
    const touchScreen = await createTouchScreen(page);
    await expect(getButton(page, 'Mute Input 2')).toBeEnabled();
    await touchScreen.press(
      1,
      await getPoint(getSlider(page, 'Input 1 fader')),
    );
    await touchScreen.move({1: {y: -30}});
    await touchScreen.press(2, await getPoint(getButton(page, 'Mute Input 2')));
    await touchScreen.release(2);

    await expectConsoleValue(simulator, ['input', 2, 'mute'], 1);
  });

  test('fine mode moves less than a fader step for a short drag', async ({
    page,
  }) => {
    await getButton(page, 'Fine').click();
    await dragSlider(getSlider(page, 'Input 1 fader'), {y: -12});

    const changeDb =
      (await readSlider(getSlider(page, 'Input 1 fader'))) - INITIAL_LEVEL_DB;
    expect(changeDb).toBeGreaterThan(0);
    expect(changeDb).toBeLessThan(0.39);
  });

  test('fine mode shows on other screens while it is on', async ({page}) => {
    await getButton(page, 'Fine').click();
    await page.getByRole('link', {name: 'Projects'}).click();
    await expect(getSlider(page, 'Input 1 fader')).toBeHidden();
    await getButton(page, 'Fine').click();

    await expect(getButton(page, 'Fine')).toBeHidden();
  });

  test('a double tap centres pan', async ({page}) => {
    const pan = getSlider(page, 'Input 1 pan');
    await dragSlider(pan, {x: -90});
    await expect(pan).toHaveAttribute('aria-valuetext', 'L63');
    await pan.dblclick();

    await expect(pan).toHaveAttribute('aria-valuetext', 'C');
  });
});

test.describe('keyboard', () => {
  test('an arrow key moves a fader one step', async ({page, simulator}) => {
    await getSlider(page, 'Input 1 fader').press('ArrowUp');
    await expectConsoleValue(simulator, LEVEL_ADDRESS, -196);
  });

  test('Shift and an arrow key move it 0.1 dB', async ({page, simulator}) => {
    await getSlider(page, 'Input 1 fader').press('Shift+ArrowDown');
    await expectConsoleValue(simulator, LEVEL_ADDRESS, -201);
  });
});

test.describe('keypad', () => {
  test.beforeEach(({page}) =>
    page.getByRole('button', {name: 'Type Input 1 fader'}).click(),
  );

  test('its sign starts at minus', async ({page, simulator}) => {
    for (const key of ['5', 'Decimal point', '7', 'Set']) {
      await getButton(page, key).click();
    }
    await expectConsoleValue(simulator, LEVEL_ADDRESS, -57);
  });

  test('it takes a value from the keyboard and returns the focus', async ({
    page,
    simulator,
  }) => {
    await page.keyboard.type('+2.5\n');

    await expectConsoleValue(simulator, LEVEL_ADDRESS, 25);
    await expect(
      page.getByRole('button', {name: 'Type Input 1 fader'}),
    ).toBeFocused();
  });

  test('it refuses a value out of range', async ({page, simulator}) => {
    await page.keyboard.type('+20\n');

    await expect(
      page.getByText('Enter a value from −∞ dB to +6.0 dB.'),
    ).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expectNoWrites(page, simulator);
  });
});

test('a tap on a notice does not press the control under it', async ({
  page,
  bridge,
}) => {
  await page.setViewportSize(VIEWPORTS.phonePortrait);
  await page.goto('/mixer');
  const tabPoint = await getPoint(page.getByRole('tab', {name: 'Tracks'}));
  await bridge.owner.put('/battery', {level: 14, isCharging: false});
  await expect(page.getByText('battery is at 14%')).toBeVisible();

  await page.mouse.click(tabPoint.x, tabPoint.y);
  await getButton(page, 'Dismiss').click();

  await expect(page.getByRole('tab', {selected: true})).toHaveText('Inputs');
});
