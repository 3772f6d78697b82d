const {expect} = require('@playwright/test');
const {getButton, getSlider} = require('./mixer');

/** Sends that lie between two steps, so that a rounded write would show. In 0.1 dB, by input number. */
const RAW_SENDS = {1: -103, 2: -61, 3: -147, 4: -29};

/** A simulator's `prepareSimulator`: inputs 1-4 feed the free buses 5-8. */
function prepareHeadphoneSends(simulator) {
  for (const bus of [5, 6, 7, 8]) {
    for (const [input, rawSend] of Object.entries(RAW_SENDS)) {
      simulator.setValue(
        'input',
        Number(input),
        `aux${bus}_send_level`,
        rawSend,
      );
      simulator.setValue('input', Number(input), `aux${bus}_send_switch`, 1);
    }
  }
}

/** Returns the console's raw sends of inputs 1-4 to `bus`, in the form of RAW_SENDS. */
function readRawSends(simulator, bus) {
  return Object.fromEntries(
    Object.keys(RAW_SENDS).map(input => [
      input,
      simulator.getValue('input', Number(input), `aux${bus}_send_level`),
    ]),
  );
}

/** Fills in Monitor Select, and waits for Monitor. `channel` begins the name of a channel's button. */
async function startListening(page, name, channel = 'Input 1 In 1') {
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', {name: channel}).first().click();
  await getButton(page, 'Start listening').click();
  await expect(getSlider(page, 'Me')).toBeEnabled();
}

/** Saves the mix on Monitor, and waits for its button. */
async function saveMix(page, name) {
  await getButton(page, 'Save this mix').click();
  await page.getByLabel('Mix name').fill(name);
  await getButton(page, 'Save').click();
  await expect(getButton(page, name)).toBeVisible();
}

/** Connects a musician without a browser, and claims `auxBusId`. */
async function connectMusician(
  bridge,
  name,
  auxBusId,
  meChannelIds = ['inputs.2'],
) {
  const client = await bridge.connectClient({role: 'musician'});
  await client.call('monitor', {action: 'claim', auxBusId, name, meChannelIds});
  return client;
}

module.exports = {
  RAW_SENDS,
  connectMusician,
  prepareHeadphoneSends,
  readRawSends,
  saveMix,
  startListening,
};
