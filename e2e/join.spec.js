const {TEST_PIN} = require('../dev/testPin');
const {expect, test} = require('./fixtures');
const {expectAccessible} = require('./support/accessibility');
const {getButton, getSlider} = require('./support/mixer');

async function enterPin(page, pin) {
  await page.getByLabel('PIN', {exact: true}).fill(pin);
  await getButton(page, 'Unlock').click();
}

test.describe('without a PIN', () => {
  test.use({bridgeOptions: {waitsForSync: false}});

  test('Engineer opens the Mixer on a non-secure origin', async ({page}) => {
    await page.goto('/');
    await page.getByRole('link', {name: 'Engineer'}).click();

    await expect(getSlider(page, 'Input 1 fader')).toBeEnabled();
    expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  });

  test('Join is accessible', async ({page}) => {
    await page.goto('/');
    await expect(page.getByText('VS-2480')).toBeVisible();
    await expectAccessible(page);
  });
});

test.describe('with a PIN', () => {
  test.use({bridgeOptions: {pin: TEST_PIN, waitsForSync: false}});

  test('the right PIN opens the screen in the address', async ({page}) => {
    await page.goto('/mixer/tracks/2');
    await enterPin(page, TEST_PIN);

    await expect(getSlider(page, 'Track 9 fader')).toBeVisible();
  });

  test('a reload does not ask for the PIN again', async ({page}) => {
    await page.goto('/mixer');
    await enterPin(page, TEST_PIN);
    await expect(getSlider(page, 'Input 1 fader')).toBeVisible();
    await page.reload();

    await expect(getSlider(page, 'Input 1 fader')).toBeVisible();
  });

  test('a PIN that is too short is refused beside its field', async ({
    page,
  }) => {
    await page.goto('/mixer');
    await enterPin(page, '12');

    await expect(
      page.getByLabel('PIN', {exact: true}),
    ).toHaveAccessibleDescription('The PIN has 4 to 8 digits.');
    await expectAccessible(page);
  });

  test('five wrong tries lock entry and count down from a minute', async ({
    page,
  }) => {
    await page.goto('/mixer');
    for (const remaining of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await enterPin(page, '0000');
      await expect(
        page.getByText(`Wrong PIN. ${remaining} left.`),
      ).toBeVisible();
    }
    await enterPin(page, '0000');

    const button = page.locator('button[type=submit]');
    await expect(page.getByText('Entry is locked')).toBeVisible();
    await expect(button).toBeDisabled();
    await expect(button).toHaveText(/Try again in 5\d s/);
  });

  test('clearing the PIN lets a waiting engineer in', async ({
    bridge,
    page,
  }) => {
    await page.goto('/mixer');
    await expect(page.getByLabel('PIN', {exact: true})).toBeVisible();
    await bridge.owner.delete('/pin');

    await expect(getSlider(page, 'Input 1 fader')).toBeVisible();
  });

  test('a new PIN signs the engineer out', async ({bridge, openEngineer}) => {
    const page = await openEngineer();
    await expect(getSlider(page, 'Input 1 fader')).toBeVisible();
    await bridge.setPin('987654');

    await expect(page.getByLabel('PIN', {exact: true})).toBeVisible();
  });
});
