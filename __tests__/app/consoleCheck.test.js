import {fireEvent, screen} from '@testing-library/react-native';
import {buildCheck} from '../../dev/phone/sampleData';
import {SCENARIOS} from '../../dev/phone/scenarios';
import {advanceTime, pressTexts, renderApp} from './renderApp';

function openCheck(scenario, ...texts) {
  return renderApp(scenario, 'Settings', 'Console check', ...texts);
}

test('the check cannot start without an interface', async () => {
  await openCheck(SCENARIOS.usbNone);
  expect(screen.getByLabelText('Start the check')).toBeDisabled();
});

test.each([
  [0, 'Asking for the model'],
  [1, 'Timing the replies'],
  [2, 'Move a fader'],
  [3, 'Turn a pan'],
  [4, 'Mute a channel'],
  [5, 'Check complete'],
])('after %i steps it says "%s"', async (passedCount, expected) => {
  const {server} = await openCheck(SCENARIOS.ready, 'Start the check');
  server.check = buildCheck(passedCount);
  await advanceTime(1000);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a step that the model lacks is skipped and says so', async () => {
  const check = buildCheck(2);
  check.steps[2].state = 'unsupported';
  await openCheck({check});
  expect(screen.getByText('Turn a pan')).toBeOnTheScreen();
  expect(screen.getByText('This model doesn’t report it')).toBeOnTheScreen();
});

test('damaged messages are counted in the result', async () => {
  await openCheck(SCENARIOS.checkDamaged);
  expect(screen.getByRole('alert')).toHaveTextContent(/4 damaged/);
});

test('the report is shared as a file', async () => {
  const {files} = await openCheck(SCENARIOS.checkComplete);
  const share = jest.spyOn(files, 'share');
  await pressTexts('Share the report');
  expect(share).toHaveBeenCalledWith(
    expect.stringMatching(/longthrow-console-check-.*\.json$/),
  );
});

test('a refused start is explained', async () => {
  const failures = {'post /console/check': 'console_disconnected'};
  await openCheck({failures}, 'Start the check');
  expect(screen.getByRole('alert')).toHaveTextContent(/Console disconnected/);
});

test('leaving the screen ends the check', async () => {
  const {server} = await openCheck(SCENARIOS.ready, 'Start the check');
  fireEvent.press(screen.getByLabelText('Back'));
  await advanceTime();
  expect(server.check.isRunning).toBe(false);
});

test('the reply time shows in milliseconds', async () => {
  await openCheck({check: buildCheck(2, {replyTimeMs: 7.4})});
  expect(screen.getByText('7 ms')).toBeOnTheScreen();
});
