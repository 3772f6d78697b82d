import {fireEvent, screen} from '@testing-library/react-native';
import {version} from '../../package.json';
import {SCENARIOS} from '../../dev/phone/scenarios';
import {
  changeHardware,
  getRequestBodies,
  pressTexts,
  renderApp,
} from './renderApp';

const PIN_FIELD = 'New PIN, 4 to 8 digits';

async function submitField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressTexts('Save');
}

describe('the PIN', () => {
  test('is set, and only its hash is stored', async () => {
    const {secureStore} = await renderApp({}, 'Settings', 'Set a PIN');
    await submitField(PIN_FIELD, '0042');
    expect(await secureStore.getItemAsync('pinHash')).toBe('hash-of-0042');
    expect(screen.getByText('Change the PIN')).toBeOnTheScreen();
  });

  test.each(['', '123', '123456789', '12.34'])(
    '"%s" is refused beside its field',
    async pin => {
      const platform = await renderApp({}, 'Settings', 'Set a PIN');
      await submitField(PIN_FIELD, pin);
      expect(screen.getByText('Enter 4 to 8 digits.')).toBeOnTheScreen();
      expect(getRequestBodies(platform, 'put /pin')).toEqual([]);
    },
  );

  test('stays typed when it cannot be saved', async () => {
    const failures = {'put /pin': 'storage_failed'};
    await renderApp({failures}, 'Settings', 'Set a PIN');
    await submitField(PIN_FIELD, '2468');
    expect(screen.getByText(/couldn’t save it/)).toBeOnTheScreen();
    expect(screen.getByLabelText(PIN_FIELD)).toHaveDisplayValue('2468');
  });

  test('is removed after a confirmation', async () => {
    const {secureStore} = await renderApp(SCENARIOS.pinSet, 'Settings');
    await pressTexts('Remove the PIN', 'Remove it');
    expect(await secureStore.getItemAsync('pinHash')).toBeNull();
    expect(screen.getByText('Anyone on this WiFi can mix')).toBeOnTheScreen();
  });

  test('is asked for again when its hash is lost', async () => {
    await renderApp(SCENARIOS.pinLost, 'Settings');
    expect(screen.getByText(/until you set it again/)).toBeOnTheScreen();
  });

  test('cannot be changed while the server is down', async () => {
    await renderApp(SCENARIOS.stopped, 'Settings');
    expect(screen.getByRole('button', {name: 'Set a PIN'})).toBeDisabled();
  });
});

describe('the port', () => {
  test('changes the address in Setup', async () => {
    await renderApp({}, 'Settings', 'Server port');
    await submitField('Port', '9000');
    await pressTexts('Setup');
    expect(screen.getByText('192.168.1.42:9000')).toBeOnTheScreen();
  });

  test.each(['', '1023', '65536', '8e3'])(
    '"%s" is refused beside its field',
    async port => {
      await renderApp({}, 'Settings', 'Server port');
      await submitField('Port', port);
      expect(screen.getByText(/from 1024 to 65535/)).toBeOnTheScreen();
    },
  );

  test('stays as it was when the new one is in use', async () => {
    const {server} = await renderApp({}, 'Settings', 'Server port');
    server.failures['put /network'] = 'port_in_use';
    await submitField('Port', '9000');
    expect(screen.getByText(/Another app is using/)).toBeOnTheScreen();
    expect(screen.getByText('8080')).toBeOnTheScreen();
  });
});

describe('keep screen on', () => {
  test('is on by default', async () => {
    const {device} = await renderApp();
    expect(device.activateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('can be switched off', async () => {
    const {device} = await renderApp({}, 'Settings');
    await pressTexts('Keep screen on');
    expect(device.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('ends when the bridge stops', async () => {
    const platform = await renderApp();
    await changeHardware(platform, {server: {status: 'stopped'}});
    expect(platform.device.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('reports a failed save', async () => {
    const {asyncStorage} = await renderApp({}, 'Settings');
    jest.spyOn(asyncStorage, 'setItem').mockRejectedValue(new Error('full'));
    await pressTexts('Keep screen on');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

test('the effect count override shows in its row', async () => {
  await renderApp({}, 'Settings', 'Effect processors', '6 processors');
  expect(screen.getByText('6 processors')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the effect count waits until the model is known', async () => {
  await renderApp(SCENARIOS.usbNone, 'Settings');
  expect(screen.getByRole('button', {name: /Effect proc/})).toBeDisabled();
});

test('About shows the version', async () => {
  await renderApp({}, 'Settings', 'About Longthrow');
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('the bridge stops after a confirmation', async () => {
  const {hardware} = await renderApp({}, 'Settings');
  await pressTexts('Stop the bridge', 'Stop now');
  expect(hardware.getState().server.status).toBe('stopped');
});
