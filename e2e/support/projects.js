const {getButton} = require('./mixer');

/** Types `name` into the open name sheet, and waits until it has been saved. */
async function submitName(page, name) {
  const field = page.getByRole('textbox');
  await field.fill(name);
  await field.press('Enter');
  await field.waitFor({state: 'detached'});
}

/** Chooses `item` from the More menu of the row called `name`. */
async function chooseMenuItem(page, name, item) {
  await getButton(page, `More for ${name}`).click();
  await getButton(page.getByRole('dialog'), item).click();
}

/** Presses the button called `name` in the open confirmation. */
function confirmWith(page, name) {
  return getButton(page.getByRole('alertdialog').last(), name).click();
}

/** The titles of the rows in the list called `name`. */
function getRowTitles(page, name) {
  return page.getByRole('list', {name, exact: true}).locator('strong');
}

/** Resolves with the id of a new scene. */
async function storeScene(client, name) {
  return (await client.call('scene', {action: 'store', name})).id;
}

/** Resolves with the id of a new project, which is then open. */
async function createProject(client, name) {
  return (await client.call('project', {action: 'create', name})).id;
}

module.exports = {
  chooseMenuItem,
  confirmWith,
  createProject,
  getRowTitles,
  storeScene,
  submitName,
};
