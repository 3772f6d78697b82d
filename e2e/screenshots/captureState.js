const path = require('node:path');
const {VIEWPORTS} = require('../../dev/harness/browser');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

/** Resolves once fonts have loaded and resize observers have redrawn the page. */
async function waitForLayout() {
  await document.fonts.ready;
  for (let frame = 0; frame < 3; frame++) {
    await new Promise(requestAnimationFrame);
  }
}

/**
 * Saves `page` as build/screenshots/NAME-WIDTHxHEIGHT.png at each of
 * `viewports` (by default all five), then restores its size.
 */
async function captureState(page, name, viewports = Object.values(VIEWPORTS)) {
  const originalViewport = page.viewportSize();
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.evaluate(waitForLayout);
    const fileName = `${name}-${viewport.width}x${viewport.height}.png`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      animations: 'disabled',
    });
  }
  await page.setViewportSize(originalViewport);
}

module.exports = {captureState};
