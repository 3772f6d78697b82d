const {once} = require('node:events');
const net = require('node:net');

/**
 * Starts a loopback TCP proxy to `targetPort` that imitates a bad WiFi link for
 * WebSockets: it discards their traffic without closing them.
 */
async function startFaultyProxy(targetPort) {
  const links = new Set();
  let stalledHandshakeCount = 0;

  function relayLink(client, firstChunk) {
    const server = net.connect(targetPort, '127.0.0.1');
    const isWebSocket = /^upgrade: websocket/im.test(firstChunk);
    const link = {
      client,
      isWebSocket,
      isSilent: isWebSocket && stalledHandshakeCount-- > 0,
    };
    links.add(link);
    const forwardTo = socket => chunk => link.isSilent || socket.write(chunk);
    client.on('data', forwardTo(server)).on('close', () => {
      links.delete(link);
      server.destroy();
    });
    server
      .on('data', forwardTo(client))
      .on('close', () => link.isSilent || client.end());
    server.on('error', () => server.destroy());
    forwardTo(server)(firstChunk);
  }

  const listener = net.createServer(client => {
    client.on('error', () => client.destroy());
    client.once('data', chunk => relayLink(client, chunk));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const listWebSockets = () => [...links].filter(link => link.isWebSocket);

  return {
    port: listener.address().port,
    countWebSockets: () => listWebSockets().length,
    /** Discards all traffic of the WebSockets that are open now. */
    silenceWebSockets() {
      listWebSockets().forEach(link => (link.isSilent = true));
    },
    /** Never answers the next `count` WebSocket handshakes. */
    stallHandshakes(count) {
      stalledHandshakeCount = count;
    },
    close() {
      links.forEach(link => link.client.destroy());
      listener.close();
    },
  };
}

module.exports = {startFaultyProxy};
