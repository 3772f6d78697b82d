import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {createScenarioPlatform} from '../../dev/phone/scenarioPlatform';
import {createAppServices} from '../../services/createAppServices';

/** Lets pending promises settle, and advances the fake timers by `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses each of `texts` in turn; of equal texts, the last rendered. */
export async function pressTexts(...texts) {
  for (const text of texts) {
    fireEvent.press((await screen.findAllByText(text)).at(-1));
    await advanceTime();
  }
}

/** Renders the whole app on stand-ins in `scenario`, presses `texts`, and returns the stand-ins. */
export async function renderApp(scenario, ...texts) {
  const platform = createScenarioPlatform(scenario);
  jest.spyOn(platform.device, 'activateKeepAwake');
  jest.spyOn(platform.device, 'deactivateKeepAwake');
  const services = createAppServices(platform);
  await services.bridge.start();
  render(<App services={services} />);
  await advanceTime();
  await pressTexts(...texts);
  return platform;
}

/** Raises the native events for `changes` to the stand-in hardware. */
export async function changeHardware(platform, changes) {
  act(() => platform.hardware.setState(changes));
  await advanceTime();
}

/** The bodies of the requests that the app has sent to `route`. */
export function getRequestBodies(platform, route) {
  return platform.server.requests
    .filter(request => request.route === route)
    .map(request => request.body);
}
