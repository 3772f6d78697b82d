const {loadDemoSong} = require('../demo/song');
const levelTable = require('../simulator/data/levelTable.json');

const SECTION_LABELS = {
  input: 'Inputs',
  track: 'Tracks',
  fx_return: 'FX Returns',
};
const TRANSPORT_BUTTONS = ['rewind', 'stop', 'play', 'record', 'fastForward'];
const CONTROLLER_MUTE = 0;
const CONTROLLER_PLAY = 32;

/** The chart's names of each control, of which a model has at most one. */
const PARAMETER_NAMES = {
  fader: ['fader_level', 'level', 'master_level'],
  pan: ['pan', 'balance', 'master_balance'],
  mute: ['mute', 'track_status'],
  track: ['assign_track_select'],
};

function findParameter(simulator, section, number, control) {
  return PARAMETER_NAMES[control]
    .map(name => simulator.device.memory.findParameter(section, number, name))
    .find(Boolean);
}

function convertToControl({encoding, name, max}, raw) {
  if (encoding === 'level') {
    return levelTable.findIndex(level => level >= raw);
  }
  return name === 'track_status' && max === 127
    ? Number(raw < CONTROLLER_PLAY)
    : raw;
}

function convertToRaw({encoding, name}, value) {
  if (encoding === 'level') {
    return levelTable[value];
  }
  if (name === 'track_status') {
    return value ? CONTROLLER_MUTE : CONTROLLER_PLAY;
  }
  return value;
}

/** Returns the strip's control values, or null if it has no fader. */
function getStrip(simulator, section, number) {
  const strip = {section, number};
  for (const control of Object.keys(PARAMETER_NAMES)) {
    const parameter = findParameter(simulator, section, number, control);
    if (parameter) {
      const raw = simulator.getValue(section, number, parameter.name);
      strip[control] = convertToControl(parameter, raw);
      if (control === 'fader') {
        strip.level = parameter.encoding === 'level' ? raw : levelTable[raw];
      }
    }
  }
  return 'fader' in strip ? strip : null;
}

function listStrips(simulator, section) {
  const strips = [];
  for (let strip; (strip = getStrip(simulator, section, strips.length + 1));) {
    strips.push(strip);
  }
  return strips;
}

/** Returns everything that the panel page shows. */
function getPanelState(simulator) {
  return {
    modelName: simulator.model.name,
    songName: simulator.getValue('project', 1, 'project_name'),
    isAttached: simulator.isAttached,
    isPowered: simulator.device.isPowered,
    sceneCount: simulator.model.sceneCount,
    transport: simulator.getTransport(),
    counters: simulator.counters,
    master: getStrip(simulator, 'master', 1),
    sections: Object.entries(SECTION_LABELS)
      .map(([id, label]) => ({id, label, strips: listStrips(simulator, id)}))
      .filter(({strips}) => strips.length > 0),
  };
}

const actions = {
  moveControl(simulator, {section, number, control, value}) {
    const parameter = findParameter(simulator, section, number, control);
    const raw = convertToRaw(parameter, value);
    simulator.panel.setValue(section, number, parameter.name, raw);
  },
  ...Object.fromEntries(
    TRANSPORT_BUTTONS.map(name => [name, ({panel}) => panel[name]()]),
  ),
  returnToZero: ({panel}) => panel.locate(0),
  storeScene: ({panel}, {sceneNumber}) => panel.storeScene(sceneNumber),
  recallScene: ({panel}, {sceneNumber}) => panel.recallScene(sceneNumber),
  loadEmptySong: ({panel}) => panel.loadSong(),
  loadFactorySong: ({panel}) => panel.loadSong({hasFactorySettings: true}),
  loadDemoSong(simulator) {
    simulator.panel.loadSong({createdAt: simulator.options.createdAt});
    loadDemoSong(simulator);
  },
  toggleCable: simulator =>
    simulator.isAttached ? simulator.unplug() : simulator.replug(),
  togglePower: ({device, panel}) =>
    device.isPowered ? panel.powerOff() : panel.powerOn(),
  clearCounters: simulator => simulator.clearLog(),
};

/** Performs `{action, ...arguments}` from the panel page; throws if it is invalid. */
function performAction(simulator, request) {
  if (!Object.hasOwn(actions, request.action)) {
    throw new Error(`Unknown action ${request.action}`);
  }
  actions[request.action](simulator, request);
}

module.exports = {getPanelState, performAction};
