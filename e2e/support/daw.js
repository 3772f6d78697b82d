const {expect} = require('@playwright/test');
const {getButton} = require('./mixer');

/** Returns the DAW screen's time code. */
function getTimeCode(page) {
  return page.getByRole('timer', {name: 'Time code'});
}

/** Returns the console's `[start, end]` of a region in seconds; `names` are the two parameters. */
function readRegion(simulator, names) {
  const blocksPerSecond = simulator.convertToBlocks(100) / 100;
  return names.map(name =>
    Number(
      (simulator.getValue('punch_loop', 1, name) / blocksPerSecond).toFixed(2),
    ),
  );
}

/** Moves the playhead to `time`, such as '1:30', through the Go to sheet. */
async function goToTime(page, time) {
  await page.getByTitle('Go to a time').click();
  await page.getByLabel('Time', {exact: true}).fill(time);
  await getButton(page, 'Go').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

module.exports = {getTimeCode, goToTime, readRegion};
