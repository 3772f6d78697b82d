const {AxeBuilder} = require('@axe-core/playwright');
const {expect} = require('@playwright/test');

/** Expects axe-core to find no serious or critical violation on `page`. */
async function expectAccessible(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => ({id, elements: nodes.map(node => node.html)}));
  expect(seriousViolations).toEqual([]);
}

module.exports = {expectAccessible};
