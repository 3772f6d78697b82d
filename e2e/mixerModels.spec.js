const {expect, test} = require('./fixtures');
const {dragSlider, getSlider} = require('./support/mixer');

test.describe('a VS-1680, which cannot be read', () => {
  test.use({bridgeOptions: {simulatorOptions: {model: 'vs-1680'}}});

  test('a fader is unknown until it is moved', async ({
    openEngineer,
    simulator,
  }) => {
    const fader = getSlider(
      await openEngineer({path: '/mixer/tracks'}),
      'Track 1 fader',
    );
    await expect(fader).toHaveAttribute('aria-valuetext', 'Unknown');
    await dragSlider(fader, {y: -40});

    await expect(fader).toHaveAttribute('aria-valuetext', /dB$/);
    await expect
      .poll(() => simulator.getValue('track', 1, 'level'))
      .toBeLessThan(30);
  });

  test('what it lacks is hidden', async ({openEngineer}) => {
    const page = await openEngineer();
    await expect(getSlider(page, 'Input 1 fader')).toBeVisible();

    await expect(page.getByRole('button', {name: /solo/i})).toHaveCount(0);
    await expect(page.getByRole('link', {name: 'Routing'})).toBeHidden();
  });
});

test.describe('a VS-2000, which has no mixer addresses', () => {
  test.use({bridgeOptions: {simulatorOptions: {model: 'vs-2000'}}});

  test('the Mixer says so', async ({openEngineer}) => {
    const page = await openEngineer();
    await expect(
      page.getByText('no documented way to control its mixer'),
    ).toBeVisible();
  });
});
