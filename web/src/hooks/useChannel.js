import {describeChannel} from '../utils/channels';
import useValue from './useValue';

/** Returns `describeChannel(channelId)`, following changes of name, colour and console. */
export default function useChannel(channelId) {
  useValue(`${channelId}.name`);
  useValue(`${channelId}.colour`);
  useValue('profile');
  return describeChannel(channelId);
}
