import {registerRootComponent} from 'expo';
import App from '../App';
import {createAppServices} from '../services/createAppServices';
import {createGatewayPlatform} from './phone/gatewayPlatform';
import {createScenarioPlatform} from './phone/scenarioPlatform';
import {SCENARIOS} from './phone/scenarios';

// `npm run dev` names its gateway. Without one the app shows a fixed scenario,
// which capturePhoneScreens.js names through a global.
const gatewayOrigin = process.env.EXPO_PUBLIC_GATEWAY_ORIGIN;
const platform = gatewayOrigin
  ? createGatewayPlatform(gatewayOrigin, process.env.EXPO_PUBLIC_OWNER_TOKEN)
  : createScenarioPlatform(SCENARIOS[globalThis.scenarioName ?? 'ready']);

const services = createAppServices(platform);
services.bridge.start();

registerRootComponent(() => <App services={services} />);
