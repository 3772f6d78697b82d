const {createTouchScreen, getPoint} = require('../dev/harness/touchScreen');
const {expect, test} = require('./fixtures');
const {getTimeCode, goToTime, readRegion} = require('./support/daw');
const {getButton, getSlider, readSlider} = require('./support/mixer');

const path = '/daw';
const LOOP = ['loop_from', 'loop_to'];

function prepareSimulator(simulator) {
  simulator.panel.addMarker(30, 'Verse');
  simulator.panel.addMarker(120, 'Chorus');
  simulator.setValue(
    'punch_loop',
    1,
    'loop_from',
    simulator.convertToBlocks(60),
  );
  simulator.setValue('punch_loop', 1, 'loop_to', simulator.convertToBlocks(90));
}

function listMarkerNames(simulator) {
  return simulator.getMarkers().map(marker => marker.name.trim());
}

async function getLeft(locator) {
  return (await locator.boundingBox()).x;
}

async function measureFlagDistance(page) {
  const verse = await getLeft(getButton(page, 'Go to Verse'));
  return (await getLeft(getButton(page, 'Go to Chorus'))) - verse;
}

test.use({bridgeOptions: {prepareSimulator}});

test('a tap on a flag locates to its marker', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path});
  await getButton(page, 'Go to Chorus').click();

  await expect(getTimeCode(page)).toHaveText('00:02:00:00');
  await expect.poll(() => simulator.getTransport().seconds).toBeCloseTo(120);
});

test('an added marker gets its name on the console and on another client', async ({
  openEngineer,
  simulator,
}) => {
  const [page, other] = [
    await openEngineer({path}),
    await openEngineer({path}),
  ];
  await goToTime(page, '1:15');
  await expect(getTimeCode(page)).toHaveText('00:01:15:00');
  await getButton(page, 'Add marker').click();
  await getButton(page, 'Name it').click();
  await page.getByLabel('Name', {exact: true}).fill('Bridge');
  await getButton(page, 'Save').click();

  await expect(getButton(other, 'Go to Bridge')).toBeVisible();
  expect(listMarkerNames(simulator)).toEqual(['Verse', 'Bridge', 'Chorus']);
});

test('a marker name that the console cannot store is refused with the reason', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path});
  await getButton(page, 'Markers').click();
  await getButton(page, 'More for Verse').click();
  await getButton(page, 'Rename').click();
  await page.getByLabel('Name', {exact: true}).fill('Refrén');
  await getButton(page, 'Save').click();

  await expect(page.getByText('no accents or emoji')).toBeVisible();
  await expect(page.getByLabel('Name', {exact: true})).toHaveValue('Refrén');
});

test('deleting a marker asks first and leaves the others', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path});
  await getButton(page, 'Markers').click();
  await getButton(page, 'More for Verse').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('alertdialog')
    .getByText('Delete', {exact: true})
    .click();

  await expect(getButton(page, 'More for Verse')).toBeHidden();
  expect(listMarkerNames(simulator)).toEqual(['Chorus']);
});

test('a dragged region snaps to a marker and is written on release, in one message', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path});
  const handle = getSlider(page, 'Loop end');
  const chorusLeft = await getLeft(getButton(page, 'Go to Chorus'));
  const start = await getPoint(handle, {x: 12 / 44});
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(chorusLeft + 4, start.y, {steps: 8});
  await expect.poll(() => readSlider(handle)).toBe(120);
  expect(simulator.getWrites({section: 'punch_loop'})).toEqual([]);

  await page.mouse.up();

  await expect.poll(() => readRegion(simulator, LOOP)).toEqual([60, 120]);
  const writes = simulator.getWrites({section: 'punch_loop'});
  expect(writes.map(write => write.name)).toEqual(LOOP);
  expect(writes[0].timeMs).toBe(writes[1].timeMs);
});

test('a typed region is refused with the reason until it is valid', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path});
  await page.getByTitle('Edit Loop times').click();
  async function saveEnd(text) {
    await page.getByRole('textbox', {name: 'Loop end'}).fill(text);
    await getButton(page, 'Save').click();
  }

  await saveEnd('1:00.5');
  await expect(page.getByText('at least 1 second')).toBeVisible();
  await saveEnd('24:00:01');
  await expect(page.getByText('ends at 24 hours')).toBeVisible();
  await saveEnd('1:01');

  await expect.poll(() => readRegion(simulator, LOOP)).toEqual([60, 61]);
});

test('a drag that starts on a flag scrolls and locates nowhere', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path});
  const flag = getButton(page, 'Go to Chorus');
  const start = await getPoint(flag);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - 200, start.y, {steps: 8});
  await page.mouse.up();

  await expect
    .poll(async () => (await getPoint(flag)).x)
    .toBeCloseTo(start.x - 200, 0);
  await getButton(page, 'Add marker').click();
  await expect(page.getByText('position is not known')).toBeVisible();
});

test('a pinch zooms, and a reload keeps the view', async ({openEngineer}) => {
  const page = await openEngineer({path, hasTouch: true});
  const distance = await measureFlagDistance(page);
  const ruler = page.getByTestId('ruler');
  const screen = await createTouchScreen(page);
  const {x, y} = await getPoint(ruler, {x: 0.05, y: 0.85});
  await screen.press(1, {x, y});
  await screen.press(2, {x: x + 200, y});
  await screen.move({2: {x: 100}});
  await screen.release(1);
  await screen.release(2);
  await expect
    .poll(() => measureFlagDistance(page))
    .toBeCloseTo(distance * 1.5, -1);

  await page.reload();

  await expect
    .poll(() => measureFlagDistance(page))
    .toBeCloseTo(distance * 1.5, -1);
});

test('the last locator stores the playhead and returns to it', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path});
  await getButton(page, 'Go to Verse').click();
  await expect(getTimeCode(page)).toHaveText('00:00:30:00');
  await getButton(page, 'Locators').click();
  await page.getByRole('tab', {name: '90'}).click();
  await expect(getButton(page, 'More for Locator 99')).toBeVisible();
  await getButton(page, 'Set Locator 99 to the playhead').click();
  await expect
    .poll(() => simulator.getValue('locator', 100, 'locator_time'))
    .toBe(simulator.convertToBlocks(30));

  simulator.panel.locate(0);
  await page.getByRole('button', {name: /^99 Locator 99/}).click();

  await expect.poll(() => simulator.getTransport().seconds).toBeCloseTo(30);
});

test('the playhead stands on a located marker, and moves on during playback', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path});
  const playhead = page.getByTestId('playhead');
  await getButton(page, 'Go to Verse').click();
  const verseLeft = await getLeft(getButton(page, 'Go to Verse'));
  await expect.poll(() => getLeft(playhead)).toBeCloseTo(verseLeft - 1, 0);

  await getButton(page, 'Play').click();

  await expect.poll(() => getLeft(playhead)).toBeGreaterThan(verseLeft + 3);
});

test('the view follows a locate beyond its edge', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path});
  await expect(getButton(page, 'Go to Verse')).toBeVisible();

  simulator.panel.locate(3600);

  await expect(page.getByTestId('playhead')).toBeInViewport();
});
