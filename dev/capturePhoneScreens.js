/**
 * Captures every state of the bridge app into build/screenshots/phone, for
 * review. It renders the dev project's web export in Chromium, so it shows
 * layout and wording, but no keyboard, system bars or native controls.
 *
 * Usage: node dev/capturePhoneScreens.js [part of a screenshot's name]
 */
const {execFileSync} = require('node:child_process');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {getLaunchOptions} = require('./harness/browser');
const screenshotPlan = require('./phone/screenshotPlan');

const BUILD_DIRECTORY = path.resolve(__dirname, '../build');
const EXPORT_DIRECTORY = path.join(__dirname, 'dist');
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots/phone');
/** Playwright answers every request to this origin from the export. */
const ORIGIN = 'http://localhost';
const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];
const ANIMATION_DURATION_MS = 700;

function exportWebBuild() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', __dirname], {
    stdio: 'inherit',
    env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'},
  });
}

function serveExport(route) {
  const {pathname} = new URL(route.request().url());
  const file = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({path: path.join(EXPORT_DIRECTORY, file)});
}

async function captureScreen(browser, name, viewport) {
  const [scenarioName, ...pressedTexts] = screenshotPlan[name];
  const page = await browser.newPage({viewport, deviceScaleFactor: 2});
  page.on('pageerror', error => {
    console.error(`${name}: ${error.message}`);
    process.exitCode = 1;
  });
  await page.route('**', serveExport);
  await page.addInitScript(value => {
    globalThis.scenarioName = value;
  }, scenarioName);
  await page.goto(ORIGIN);
  await page.getByRole('heading').first().waitFor();
  for (const text of pressedTexts) {
    const matches = page.getByText(text, {exact: true});
    await matches.filter({visible: true}).last().click();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const fileName = `${name}-${viewport.width}x${viewport.height}.png`;
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
  await page.close();
}

async function capturePhoneScreens(nameFilter = '') {
  exportWebBuild();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const name of Object.keys(screenshotPlan)) {
      if (name.includes(nameFilter)) {
        await Promise.all(
          VIEWPORTS.map(viewport => captureScreen(browser, name, viewport)),
        );
      }
    }
  } finally {
    await browser.close();
  }
}

capturePhoneScreens(process.argv[2]);
