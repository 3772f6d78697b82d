import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {registerRootComponent} from 'expo';
import {randomUUID} from 'expo-crypto';
import {getIpAddressAsync} from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import App from './App';
import bridgeService from './modules/bridge-service';
import usbMidi from './modules/usb-midi';
import {createBridgeProcess} from './services/bridgeProcess';
import {createAppServices} from './services/createAppServices';
import {expoDevice} from './services/expoDevice';
import {createExpoFiles} from './services/expoFiles';
import {startMidiRelay} from './services/midiRelay';
import {createUsbConsolePort} from './services/usbConsolePort';

const services = createAppServices({
  consolePort: createUsbConsolePort(usbMidi),
  bridgeProcess: createBridgeProcess(bridgeService, getIpAddressAsync),
  startRelay: options => startMidiRelay({...options, WebSocket}),
  http: axios.create(),
  getServerOrigin: port => `http://127.0.0.1:${port}`,
  secureStore: SecureStore,
  asyncStorage: AsyncStorage,
  generateToken: randomUUID,
  files: createExpoFiles(),
  device: expoDevice,
});

// The bridge starts outside React, because it outlives the activity.
services.bridge.start();

registerRootComponent(() => <App services={services} />);
