const {encodings} = require('./codec');

const MAX_MARKER_COUNT = 1000;
const MIN_DISTANCE_SECONDS = 0.0001;
const MarkerCommand = {
  READ: 0,
  WRITE: 1,
  CLEAR: 2,
  READ_NAME: 3,
  WRITE_NAME: 4,
};

/** The song's markers, in time order and numbered from 0. */
class Markers {
  constructor(device) {
    this.device = device;
    this.memory = device.memory;
    this.argument = this.memory.getParameter(
      'marker',
      1,
      'marker_time_or_number',
    );
    this.list = [];
  }

  /** Adds a marker at `time` (in blocks), unless the list is full or one is too near. */
  add(time, name = '') {
    const minDistance = MIN_DISTANCE_SECONDS / this.memory.convertToSeconds(1);
    const isTooNear = this.list.some(
      marker => Math.abs(marker.time - time) < minDistance,
    );
    if (!isTooNear && this.list.length < MAX_MARKER_COUNT) {
      this.list.push({time, name});
      this.list.sort((first, second) => first.time - second.time);
    }
  }

  /** Reports whether a clear would now delete every marker. */
  isClearAll(command) {
    const argument = this.memory.readParameter(this.argument);
    return command === MarkerCommand.CLEAR && argument === this.argument.max;
  }

  /** Executes `command` on the stored argument. The count is sent first. */
  execute(command) {
    const argument = this.memory.readParameter(this.argument);
    const selected =
      argument >= MAX_MARKER_COUNT
        ? this.list
        : this.list.slice(argument, argument + 1);
    if (this.isClearAll(command)) {
      this.list = [];
    } else if (command === MarkerCommand.CLEAR) {
      this.list = this.list.filter(marker => marker.time !== argument);
    } else if (command === MarkerCommand.WRITE) {
      this.add(argument);
    }
    this.reply(this.argument, this.list.length);
    if (command === MarkerCommand.READ) {
      selected.forEach(marker => this.reply(this.argument, marker.time));
    } else if (command === MarkerCommand.READ_NAME) {
      const name = this.memory.getParameter('marker', 1, 'marker_name');
      selected.forEach(marker => this.reply(name, marker.name));
    } else if (command === MarkerCommand.WRITE_NAME && this.list[argument]) {
      this.list[argument].name = this.memory.getSetting(
        'marker',
        'marker_name',
      );
    }
  }

  reply({address, encoding}, value) {
    this.device.transmitDataSet(address, encodings[encoding].encode(value));
  }
}

module.exports = {Markers};
