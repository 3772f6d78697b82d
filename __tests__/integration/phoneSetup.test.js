import fs from 'node:fs';
import {waitUntil} from '../../dev/harness';
import {countConsoleSettings} from '../../store/selectors';
import {startPhone} from './phone/startPhone';

test('a factory-set console is set up from the app alone', async () => {
  const {bridge, waitForLinkState, waitForState} = await startPhone({
    simulatorOptions: {hasFactorySettings: true},
  });
  await waitForLinkState('unresponsive');
  await bridge.update(api => api.setUpConsole());
  await waitForState(state => countConsoleSettings(state, 'wrong') > 0);
  await bridge.update(api => api.fixConsoleSettings(['midi', 'transport']));
  await waitForLinkState('connected');
  await waitForState(state => countConsoleSettings(state, 'wrong') === 0);
  expect(countConsoleSettings(bridge.store.getState(), 'unknown')).toBe(0);
});

test('a listed model can be chosen', async () => {
  const {bridge} = await startPhone();
  const [model] = await bridge.api.listConsoleModels();
  await bridge.update(api => api.setConsoleModel(model.id));
  expect(bridge.store.getState().status.console.modelOverride).toBe(model.id);
});

test('an effect count override reaches the engineer', async () => {
  const phone = await startPhone({simulatorOptions: {effectCount: 8}});
  await phone.waitForState(
    ({status}) => status.console.needsEffectCountConfirmation,
  );
  await phone.bridge.update(api => api.setEffectCount(2));
  const client = await phone.connectClient();
  await client.waitForValue('fxCount', 2);
  expect(phone.bridge.store.getState().status.console).toMatchObject({
    effectCountOverride: 2,
    needsEffectCountConfirmation: false,
  });
});

test('a console check that sees three panel moves is shared as passed', async () => {
  const phone = await startPhone();
  const {api} = phone.bridge;
  const share = jest.spyOn(phone.files, 'share');
  await phone.waitForLinkState('connected');
  await api.startConsoleCheck();
  phone.simulator.panel.setValue('track', 3, 'fader_level', -100);
  phone.simulator.panel.setValue('track', 3, 'pan', 10);
  phone.simulator.panel.setValue('track', 3, 'mute', 1);
  await waitUntil(async () => {
    const {steps} = await api.getConsoleCheck();
    return steps.every(({state}) => state === 'passed');
  });
  await phone.shareConsoleCheckReport();
  const report = JSON.parse(fs.readFileSync(share.mock.calls[0][0]));
  expect(report).toMatchObject({modelId: 'vs-2480', corruptMessageCount: 0});
});
