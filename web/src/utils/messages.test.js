import {applyState} from '../store/pathStore';
import {registerLocale} from './i18n';
import {describeConfirmation, describeError} from './messages';

registerLocale('feature', {
  errors: {limit_reached_scenes: 'At most {{maximum}} scenes.'},
  confirmations: {
    armed: {title: 'Change {{channelNames}}?', message: 'It records.'},
  },
});

test("a feature's wording for a limit replaces the common one", () => {
  expect(
    describeError({error: 'limit_reached', limit: 'scenes', maximum: 2000}),
  ).toBe('At most 2000 scenes.');
});

test('a reason without wording falls back to its code', () => {
  expect(
    describeError({error: 'limit_reached', limit: 'other', maximum: 5}),
  ).toBe('The limit of 5 has been reached.');
});

test('a code without wording gets the general message', () => {
  expect(describeError({error: 'new_code'})).toBe(
    'That did not work. Try again.',
  );
});

test('a confirmation names channels as they were typed', () => {
  applyState({values: {'inputs.1.name': '<b>{{x}}'}});
  expect(
    describeConfirmation({
      reason: 'armed',
      channelIds: ['inputs.1', 'tracks.2'],
    }),
  ).toEqual({
    title: 'Change <b>{{x}}, Track 2?',
    message: 'It records.',
    confirmLabel: 'Continue',
  });
});
