const {createSimulator, models} = require('../simulator');
const {startPanel} = require('./server');

let simulator;
let panel;

function postAction(action, headers) {
  return fetch(`${panel.url}/state`, {
    method: 'POST',
    body: JSON.stringify(action),
    headers,
  });
}

beforeEach(async () => {
  simulator = createSimulator();
  panel = await startPanel(simulator);
});

afterEach(async () => {
  await panel.stop();
  simulator.dispose();
});

test('a fader move reaches the console as its level', async () => {
  await postAction({
    action: 'moveControl',
    section: 'track',
    number: 3,
    control: 'fader',
    value: 96,
  });
  expect(simulator.getValue('track', 3, 'fader_level')).toBe(-8);
});

test.each(Object.keys(models))('the demo song loads on %s', async model => {
  simulator.swapConsole({model});
  const response = await postAction({action: 'loadDemoSong'});
  expect(await response.json()).toMatchObject({songName: 'Friday gig'});
});

test('an unknown action is refused with its name', async () => {
  const response = await postAction({action: 'eject'});
  expect([response.status, await response.text()]).toEqual([
    400,
    'Unknown action eject',
  ]);
});

test('a request from another origin changes nothing', async () => {
  const response = await postAction(
    {action: 'toggleCable'},
    {Origin: 'http://localhost:1'},
  );
  expect([response.status, simulator.isAttached]).toEqual([403, true]);
});
