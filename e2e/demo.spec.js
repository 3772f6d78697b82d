const {TEST_PIN} = require('../dev/testPin');
const {expect, test} = require('./fixtures');

test.use({bridgeOptions: {withDemo: true, pin: TEST_PIN}});

test('the demo session shows its song and its named channels', async ({
  openEngineer,
}) => {
  const page = await openEngineer();
  await expect(page.getByText('Friday gig')).toBeVisible();
  await expect(page.getByText('Lead vox')).toBeVisible();
});
