/* `npm run dev`: the server, the simulator with its panel, Vite and Metro. */
const path = require('node:path');
const {parseArgs} = require('node:util');
const {concurrently} = require('concurrently');
const {startBridge} = require('./harness');
const buildBridge = require('./harness/buildBridge');
const {startPanel} = require('./panel/server');
const {startPhoneGateway} = require('./phone/gateway');
const {models} = require('./simulator');
const {TEST_PIN} = require('./testPin');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const LOOPBACK_ADDRESS = '127.0.0.1';

const USAGE = `Usage: npm run dev -- [options]

  --model ID         ${Object.keys(models).join(', ')}
  --effect-count N   Installed effect processors (default 4)
  --lan-address IP   Also serve other devices, on this computer's private address
  --data-dir DIR     The server's data (default dev/.data/MODEL)
  --port N           The server (default 8080)
  --web-port N       Vite (default 5173)
  --panel-port N     The simulator's panel (default 8090)
  --metro-port N     Metro (default 8081)`;

const OPTIONS = {
  help: {type: 'boolean'},
  model: {type: 'string', default: 'vs-2480'},
  'effect-count': {type: 'string', default: '4'},
  'lan-address': {type: 'string'},
  'data-dir': {type: 'string'},
  port: {type: 'string', default: '8080'},
  'web-port': {type: 'string', default: '5173'},
  'panel-port': {type: 'string', default: '8090'},
  'metro-port': {type: 'string', default: '8081'},
};

function getInteger(options, name) {
  if (!/^\d+$/.test(options[name])) {
    throw new Error(`--${name} is ${options[name]}, expected an integer`);
  }
  return Number(options[name]);
}

function startDemoBridge(options) {
  const {model} = options;
  return startBridge({
    simulatorOptions: {model, effectCount: getInteger(options, 'effect-count')},
    dataDirectory: options['data-dir'] ?? path.join(__dirname, '.data', model),
    port: getInteger(options, 'port'),
    lanAddress: options['lan-address'],
    pin: TEST_PIN,
    withDemo: true,
    onLog: text => process.stderr.write(text),
  });
}

function playDemoSong(simulator) {
  simulator.setValue('punch_loop', 1, 'loop_switch', 1);
  simulator.panel.play();
}

/** Resolves when Vite and Metro have ended: on Ctrl-C, or when either exits. */
async function runBundlers(options, bridge, gateway) {
  const host = bridge.lanAddress || LOOPBACK_ADDRESS;
  const webPort = getInteger(options, 'web-port');
  const metroPort = getInteger(options, 'metro-port');
  const commands = [
    {
      name: 'web',
      command: `vite web --host ${host} --port ${webPort} --strictPort --clearScreen false`,
      env: {LONGTHROW_SERVER_URL: bridge.url},
    },
    {
      name: 'app',
      // The dev bundle holds the owner token, so Metro stays on loopback.
      command: `expo start dev --dev-client --localhost --port ${metroPort}`,
      env: {EXPO_NO_TELEMETRY: '1', ...gateway.environment},
    },
  ];
  const {result} = concurrently(commands, {
    cwd: PROJECT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
  });
  await result.catch(() => {
    throw new Error('Vite or Metro stopped; see its output above');
  });
}

function printAddresses(options, bridge, panel, gateway) {
  const host = bridge.lanAddress || LOOPBACK_ADDRESS;
  console.log(`
  Longthrow, with a simulated ${bridge.simulator.model.name}

  Web console      http://${host}:${options['web-port']}   (engineer PIN ${TEST_PIN})
  Simulator panel  ${panel.url}
  Server           http://${host}:${bridge.port}   (serves the web console as built at startup)
  Owner API        ${bridge.url}/api/v1   (bearer token ${bridge.ownerToken})
  Phone app        adb reverse tcp:${gateway.port} tcp:${gateway.port}
                   adb reverse tcp:${options['metro-port']} tcp:${options['metro-port']}

  Ctrl-C stops everything.
`);
}

async function startDevelopment() {
  const {values: options} = parseArgs({options: OPTIONS});
  if (options.help) {
    console.log(USAGE);
    return;
  }
  console.log('Building the web console and the server...');
  buildBridge();
  const services = [];
  try {
    const bridge = await startDemoBridge(options);
    services.push(bridge);
    const panelPort = getInteger(options, 'panel-port');
    const panel = await startPanel(bridge.simulator, panelPort);
    services.push(panel);
    const gateway = await startPhoneGateway(bridge);
    services.push(gateway);
    playDemoSong(bridge.simulator);
    printAddresses(options, bridge, panel, gateway);
    await runBundlers(options, bridge, gateway);
  } finally {
    await Promise.all(services.map(service => service.stop()));
  }
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
