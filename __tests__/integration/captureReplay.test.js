const {startBridge, waitUntil} = require('../../dev/harness');

const bridges = [];

async function startTrackedBridge(options) {
  const bridge = await startBridge(options);
  bridges.push(bridge);
  return bridge;
}

/** Runs a console check in which the owner moves a fader, and returns its report. */
async function recordReport() {
  const {owner, simulator} = await startTrackedBridge();
  await owner.post('/console/check');
  simulator.panel.setValue('track', 3, 'fader_level', -123);
  await waitUntil(async () => {
    const {data} = await owner.get('/console/check');
    return data.steps.find(({id}) => id === 'fader').state === 'passed';
  });
  return (await owner.get('/console/check/report')).data;
}

afterEach(() => Promise.all(bridges.splice(0).map(bridge => bridge.stop())));

test("a console check's report replays its panel moves on another bridge", async () => {
  const report = await recordReport();
  const bridge = await startTrackedBridge({
    simulatorOptions: {model: report.modelId},
  });
  const client = await bridge.connectClient();
  await bridge.simulator.replayCapture(report);
  await client.waitForValue('tracks.3.faderDb', -12.3);
  expect(bridge.simulator.getMixerWrites()).toEqual([]);
});
