const {SCENE_SECTIONS} = require('./constants');

/** Returns the `scene_mask` number and name that protect `parameter`. */
function getMaskKey({section, number, name}) {
  const [, busKind, busNumber] = /^(aux|dir)(\d)/.exec(name) ?? [];
  if (section === 'master' && busKind) {
    return [Number(busNumber), busKind === 'aux' ? 'aux_master' : 'dir'];
  }
  return [number, section];
}

/** The console's own scenes, numbered from 0 as in Program Change. */
class Scenes {
  constructor(device) {
    this.device = device;
    this.memory = device.memory;
    this.stored = new Map();
  }

  store(sceneNumber) {
    const values = this.memory.parameters
      .filter(({section}) => SCENE_SECTIONS.includes(section))
      .filter(({name}) => name !== 'track_status')
      .map(parameter => [parameter, this.memory.readParameter(parameter)]);
    this.stored.set(sceneNumber, values);
  }

  /** Recalls a scene without transmitting anything, and returns the outcome. */
  recall(sceneNumber) {
    if (sceneNumber >= this.device.model.sceneCount) {
      return 'outOfRange';
    }
    const values = this.stored.get(sceneNumber);
    if (!values || this.device.transport.state === 'recording') {
      return 'ignored';
    }
    values
      .filter(([parameter]) => !this.isMasked(parameter))
      .forEach(([parameter, value]) =>
        this.memory.writeParameter(parameter, value),
      );
    return 'accepted';
  }

  isMasked(parameter) {
    const mask = this.memory.findParameter(
      'scene_mask',
      ...getMaskKey(parameter),
    );
    return Boolean(mask && this.memory.readParameter(mask));
  }
}

module.exports = {Scenes};
