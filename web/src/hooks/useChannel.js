import {describeChannel} from '../utils/channels';
import useValue from './useValue';

/** Returns `describeChannel(channelId)`, following changes of name and colour. */
export default function useChannel(channelId) {
  useValue(`${channelId}.name`);
  useValue(`${channelId}.colour`);
  return describeChannel(channelId);
}
