import {spawn} from 'node:child_process';
import {once} from 'node:events';
import readline from 'node:readline';
import {SERVER_BINARY} from '../../../dev/harness';
import createFakeNativeModule from '../../services/createFakeNativeModule';
import {decodePackets} from '../../../services/usbMidiPackets';
import {buildUsbDevice} from '../../services/usbDeviceFixtures';

const RESTART_DELAY_MS = 100;
const CODE_INDEX_SINGLE_BYTE = 0x0f;

/** Stands in for modules/usb-midi, with `simulator` at the end of the cable. */
export function createSimulatedUsbMidi(simulator) {
  const usbMidi = createFakeNativeModule({
    listDevices: () => (simulator.isAttached ? [buildUsbDevice()] : []),
    open: () => simulator.open(),
    close: () => simulator.close(),
    write: packets => simulator.send(decodePackets(packets)),
  });
  simulator.onAttach(() => usbMidi.emit('onDevicesChange'));
  simulator.onDetach(() => usbMidi.emit('onDevicesChange'));
  simulator.onMessage(bytes => {
    const packets = [...bytes].flatMap(byte => [
      CODE_INDEX_SINGLE_BYTE,
      byte,
      0,
      0,
    ]);
    usbMidi.emit('onPackets', {packets: Uint8Array.from(packets)});
  });
  return usbMidi;
}

/**
 * Stands in for modules/bridge-service: runs the real server binary and
 * restarts it when it exits. `killServer` ends it as Android might.
 */
export function createNodeBridgeService() {
  let command;
  let child = null;
  let restartTimer;

  const publishState = state => service.emit('onServerState', state);

  function spawnServer() {
    const current = spawn(SERVER_BINARY, command.arguments, {
      env: command.environment,
    });
    child = current;
    let errorLine = '';
    publishState({phase: 'starting'});
    readline.createInterface(current.stderr).on('line', line => {
      errorLine = line;
    });
    readline.createInterface(current.stdout).on('line', line => {
      if (line === 'listening' && child === current) {
        publishState({phase: 'listening'});
      }
    });
    current.on('close', exitCode => {
      if (child === current) {
        child = null;
        restartTimer = setTimeout(spawnServer, RESTART_DELAY_MS);
        publishState({phase: 'exited', exitCode, errorLine});
      }
    });
  }

  async function endServer() {
    const previous = child;
    child = null;
    clearTimeout(restartTimer);
    if (previous) {
      previous.kill();
      await once(previous, 'close');
    }
  }

  const service = createFakeNativeModule({
    async start(newCommand) {
      command = newCommand;
      await endServer();
      spawnServer();
    },
    async setCommand(newCommand) {
      command = newCommand;
    },
    async stop() {
      await endServer();
      publishState({phase: 'stopped'});
    },
    async killServer() {
      child.kill('SIGKILL');
      await once(child, 'close');
    },
    listNetworkInterfaces: () => [],
    getBattery: () => ({level: 80, isCharging: false}),
  });
  return service;
}
