const fs = require('node:fs');
const path = require('node:path');
const {
  DCAS,
  EFFECTS,
  EFFECT_COLOUR,
  HEADPHONE_BUSES,
  INSTRUMENTS,
  MUTE_GROUP_NAMES,
} = require('./channels');

const APPLIED_FILE_NAME = 'demo-applied';
const EFFECTS_MUTE_GROUP = 2;

/** Returns `[id, fields]` for everything that the demo names or groups on a console with `busCount` AUX buses. */
function listLabels(busCount) {
  // A console with few buses keeps them for headphones.
  const busEffects = busCount > EFFECTS.length ? EFFECTS : [];
  const effectLabel = ({name}) => ({name, colour: EFFECT_COLOUR});
  return [
    ...DCAS.map((dca, index) => [`dcas.${index + 1}`, dca]),
    ...MUTE_GROUP_NAMES.map((name, index) => [
      `muteGroups.${index + 1}`,
      {name},
    ]),
    ...INSTRUMENTS.flatMap(({name, colour, dcaIds, muteGroupIds}, index) => [
      [`inputs.${index + 1}`, {name, colour, dcaIds, muteGroupIds}],
      [`tracks.${index + 1}`, {name, colour}],
    ]),
    ...busEffects.map((effect, index) => [
      `aux.${index + 1}`,
      effectLabel(effect),
    ]),
    ...EFFECTS.map((effect, index) => [
      `fxReturns.${index + 1}`,
      {...effectLabel(effect), muteGroupIds: [EFFECTS_MUTE_GROUP]},
    ]),
    ...HEADPHONE_BUSES.map(({number, name, colour}) => [
      `aux.${number}`,
      {name, colour},
    ]),
    ['inputs.3', {linkedTo: 'inputs.4'}],
  ];
}

/**
 * Gives the demo song its names, colours, groups and stereo link through the
 * client protocol. A data directory gets them once, so later edits survive.
 * Paths that the server does not publish for this model are skipped.
 */
async function applyDemoLabels(bridge) {
  const appliedFile = path.join(bridge.dataDirectory, APPLIED_FILE_NAME);
  if (fs.existsSync(appliedFile)) {
    return;
  }
  const client = await bridge.connectClient();
  await client.waitForConsoleState('connected');
  const values = listLabels(client.state.profile.sections.aux)
    .flatMap(([id, fields]) =>
      Object.entries(fields).map(([field, value]) => [`${id}.${field}`, value]),
    )
    .filter(([statePath, value]) => value && statePath in client.state);
  await Promise.all(
    values.map(([statePath, value]) => client.set(statePath, value)),
  );
  client.close();
  fs.writeFileSync(appliedFile, '');
}

module.exports = {applyDemoLabels};
