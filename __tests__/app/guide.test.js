import {screen} from '@testing-library/react-native';
import {SCENARIOS} from '../../dev/phone/scenarios';
import {pressTexts, renderApp} from './renderApp';

test('the first run opens the guide', async () => {
  await renderApp(SCENARIOS.firstRun);
  expect(screen.getByText('Mix from anywhere in the room')).toBeOnTheScreen();
});

test('Next shows the following page', async () => {
  await renderApp(SCENARIOS.firstRun, 'Next');
  expect(screen.getByText('Plug it in')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});

test('the last page leads to Setup', async () => {
  await renderApp(SCENARIOS.firstRun, 'Next', 'Next', 'Next', 'Get started');
  expect(screen.getByText('Ready to mix')).toBeOnTheScreen();
});

test('a skipped guide is stored as seen', async () => {
  const {asyncStorage} = await renderApp(SCENARIOS.firstRun, 'Skip');
  const settings = JSON.parse(await asyncStorage.getItem('settings'));
  expect(settings.hasSeenGuide).toBe(true);
});

test('leaving the guide asks to show the notification', async () => {
  const {bridgeProcess} = await renderApp(SCENARIOS.firstRun);
  const request = jest.spyOn(bridgeProcess, 'requestNotificationPermission');
  await pressTexts('Skip');
  expect(request).toHaveBeenCalledTimes(1);
});

test('Settings opens the guide again', async () => {
  await renderApp(SCENARIOS.ready, 'Settings', 'Setup guide');
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});
