const path = require('node:path');
const {VIEWPORTS} = require('../../dev/harness/browser');
const {expectAccessible} = require('../support/accessibility');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

/** Resolves once fonts have loaded and resize observers have redrawn the page. */
async function waitForLayout() {
  await document.fonts.ready;
  for (let frame = 0; frame < 3; frame++) {
    await new Promise(requestAnimationFrame);
  }
}

/**
 * Saves `page` as build/screenshots/NAME-WIDTHxHEIGHT.png at each of the five
 * sizes, then restores its size and expects axe-core to find no violation.
 */
async function captureState(page, name) {
  const originalViewport = page.viewportSize();
  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.evaluate(waitForLayout);
    const fileName = `${name}-${viewport.width}x${viewport.height}.png`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      animations: 'disabled',
    });
  }
  await page.setViewportSize(originalViewport);
  await page.evaluate(waitForLayout);
  await expectAccessible(page);
}

module.exports = {captureState};
