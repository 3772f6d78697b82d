const {once} = require('node:events');
const http = require('node:http');
const {pipeline} = require('node:stream');
const {json} = require('node:stream/consumers');

const LOOPBACK_ADDRESS = '127.0.0.1';

function forwardRequest(bridge, request, response) {
  const {method, url: path, headers} = request;
  const upstream = http.request(
    {host: LOOPBACK_ADDRESS, port: bridge.port, method, path, headers},
    reply => {
      response.writeHead(reply.statusCode, reply.headers);
      pipeline(reply, response, () => {});
    },
  );
  upstream.on('error', () => response.destroy());
  request.pipe(upstream);
}

/** What the Android modules would do, applied to the harness's `bridge`. */
function createCommands(bridge) {
  return {
    '/state': () => {},
    '/parameters': ({port, pinHash}) => Object.assign(bridge, {port, pinHash}),
    '/restart': ({port, pinHash}) => bridge.restart({port, pinHash}),
    '/stop': () => bridge.stopServer(),
  };
}

function describeBridge({server, port, lanAddress, pinHash, simulator}) {
  return {
    isListening: Boolean(server),
    isAttached: simulator.isAttached,
    port,
    lanAddress,
    pinHash,
  };
}

/**
 * Lets the dev app on a phone use the bridge of `npm run dev`, through one
 * loopback port for `adb reverse`. It forwards /api/v1 to the server's current
 * port and answers the commands of gatewayPlatform.js. The bridge keeps the
 * server process and the relay.
 *
 * @returns {Promise<{port: number, environment: object, stop: () => void}>}
 *   `environment` is for Metro, which inlines it into the dev app.
 */
async function startPhoneGateway(bridge) {
  const commands = createCommands(bridge);
  const server = http.createServer(async (request, response) => {
    if (request.headers.authorization !== `Bearer ${bridge.ownerToken}`) {
      response.writeHead(401).end();
    } else if (!commands[request.url]) {
      forwardRequest(bridge, request, response);
    } else {
      try {
        await commands[request.url](await json(request));
        response.end(JSON.stringify(describeBridge(bridge)));
      } catch (error) {
        response.writeHead(500).end(error.message);
      }
    }
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const {port} = server.address();
  return {
    port,
    environment: {
      EXPO_PUBLIC_GATEWAY_ORIGIN: `http://${LOOPBACK_ADDRESS}:${port}`,
      EXPO_PUBLIC_OWNER_TOKEN: bridge.ownerToken,
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = {startPhoneGateway};
