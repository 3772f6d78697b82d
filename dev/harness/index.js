const {startBridge} = require('./bridge');
const {connectClient} = require('./client');
const {SERVER_BINARY, findFreePort, spawnServer} = require('./serverProcess');
const {waitUntil} = require('./waitUntil');

module.exports = {
  SERVER_BINARY,
  connectClient,
  findFreePort,
  spawnServer,
  startBridge,
  waitUntil,
};
