const {test: baseTest, expect} = require('@playwright/test');
const {startBridge} = require('../dev/harness');
const {
  BROWSER_HOST,
  VIEWPORTS,
  getBrowserOrigin,
  openEngineerScreen,
} = require('../dev/harness/browser');

const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];

/** Adds to `faults` each uncaught error, and each request to another host. */
function watchContext(context, faults) {
  function checkUrl(address) {
    const {protocol, hostname} = new URL(address);
    if (NETWORK_PROTOCOLS.includes(protocol) && hostname !== BROWSER_HOST) {
      faults.push(`Request to ${address}`);
    }
  }
  context.on('weberror', webError => faults.push(webError.error().stack));
  context.on('request', request => checkUrl(request.url()));
  context.on('page', page =>
    page.on('websocket', socket => checkUrl(socket.url())),
  );
}

const test = baseTest.extend({
  /** The options of `startBridge`; set them with `test.use`. */
  bridgeOptions: [{}, {option: true}],

  /** Whether the server may send the console a message that breaks its rules. */
  allowsViolations: [false, {option: true}],

  /** A fresh server and simulator. */
  async bridge({bridgeOptions, allowsViolations}, provide, testInfo) {
    const bridge = await startBridge(bridgeOptions);
    await provide(bridge);
    const log = bridge.server?.getLog();
    await bridge.stop();
    if (log && testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', {body: log});
    }
    if (!allowsViolations) {
      expect(bridge.simulator.getViolations()).toEqual([]);
    }
  },

  async simulator({bridge}, provide) {
    await provide(bridge.simulator);
  },

  async baseURL({bridge}, provide) {
    await provide(getBrowserOrigin(bridge.port));
  },

  /** Uncaught errors and outside requests of every page; any fails the test. */
  async pageFaults({}, provide) {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  async context({context, pageFaults}, provide) {
    watchContext(context, pageFaults);
    await provide(context);
  },

  /** `openPage(contextOptions)` returns a blank page of a separate device. */
  async openPage({browser, baseURL, pageFaults}, provide) {
    const contexts = [];
    await provide(async contextOptions => {
      const context = await browser.newContext({baseURL, ...contextOptions});
      contexts.push(context);
      watchContext(context, pageFaults);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  /** `openEngineer({path, ...contextOptions})` returns an engineer's page, by default Mixer. */
  async openEngineer({openPage, bridge}, provide) {
    await provide(async ({path, ...contextOptions} = {}) => {
      const page = await openPage(contextOptions);
      await openEngineerScreen(page, bridge, path);
      return page;
    });
  },

  /** `openMusician({path, ...contextOptions})` returns a musician's phone. */
  async openMusician({openPage}, provide) {
    await provide(async ({path = '/monitor', ...contextOptions} = {}) => {
      const page = await openPage({
        viewport: VIEWPORTS.phonePortrait,
        hasTouch: true,
        ...contextOptions,
      });
      await page.goto(path);
      return page;
    });
  },
});

module.exports = {VIEWPORTS, expect, test};
