const {expect} = require('../fixtures');

/** Returns the diagram's button for `nodeId`, such as `tracks.3` or `outputs.phones1`. */
function getNode(page, nodeId) {
  return page.locator(`[data-node-id="${nodeId}"]`);
}

/** Returns the diagram's buttons that would patch a source. */
function getOffers(page) {
  return page.getByRole('button', {name: /^Patch .+ to /});
}

/** Taps the destination, waits until the source is offered, and taps it. */
async function patchNodes(page, destinationId, sourceId) {
  await getNode(page, destinationId).click();
  await expect(getNode(page, sourceId)).toHaveAccessibleName(/^Patch /);
  await getNode(page, sourceId).click();
}

/** Saves the current routing from the Profiles view. */
async function saveProfile(page, name) {
  await page.getByRole('button', {name: 'Save this routing'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', {name: `Load ${name}`})).toBeVisible();
}

/** Lets a musician called `name` claim `auxBusId`. */
async function claimBus(bridge, name, auxBusId) {
  const musician = await bridge.connectClient({role: 'musician'});
  await musician.call('monitor', {
    action: 'claim',
    auxBusId,
    name,
    meChannelIds: ['inputs.1'],
  });
}

module.exports = {claimBus, getNode, getOffers, patchNodes, saveProfile};
