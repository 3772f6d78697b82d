import {describeChannel} from '../../utils/channels';

/** Returns the label of the bus of Sends on Fader (`AUX 5`), or undefined outside that mode. */
export default function getBusLabel(busNumber) {
  return busNumber && describeChannel(`aux.${busNumber}`).label;
}
