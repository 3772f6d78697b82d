const fs = require('node:fs');
const path = require('node:path');

/** Browsers treat 127.0.0.1 as secure, which would hide what a LAN address lacks. */
const BROWSER_HOST = 'bridge.local';
const ENGINEER_TOKEN_KEY = 'longthrow.token.engineer';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The screen sizes that the web console is designed for. */
const VIEWPORTS = {
  phonePortrait: {width: 390, height: 844},
  phoneLandscape: {width: 844, height: 390},
  tabletPortrait: {width: 820, height: 1180},
  tabletLandscape: {width: 1180, height: 820},
  laptop: {width: 1440, height: 900},
};

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  }
  return executablePath;
}

/** Returns Playwright's launch options. */
function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP ${BROWSER_HOST} 127.0.0.1`,
      '--no-proxy-server',
    ],
  };
}

/** Returns the non-secure origin at which a browser reaches `port`. */
function getBrowserOrigin(port) {
  return `http://${BROWSER_HOST}:${port}`;
}

/** Opens an engineer's screen. If a PIN is set, the page starts with a session token. */
async function openEngineerScreen(page, bridge, screenPath = '/mixer') {
  if (bridge.pin) {
    const client = await bridge.connectClient();
    client.close();
    await page.addInitScript(
      ([key, token]) =>
        localStorage.setItem(key, localStorage.getItem(key) ?? token),
      [ENGINEER_TOKEN_KEY, client.token],
    );
  }
  await page.goto(getBrowserOrigin(bridge.port) + screenPath);
}

module.exports = {
  BROWSER_HOST,
  VIEWPORTS,
  getBrowserOrigin,
  getLaunchOptions,
  openEngineerScreen,
};
