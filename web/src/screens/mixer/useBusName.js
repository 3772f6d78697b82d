import useChannel from '../../hooks/useChannel';
import useValue from '../../hooks/useValue';
import {t} from './text';

/** Returns a bus's label, followed by its musician or else its own name: `AUX 5 · Singer`. */
export default function useBusName(busNumber) {
  const bus = useChannel(`aux.${busNumber}`);
  const name =
    useValue(`aux.${busNumber}.musicianName`) || (bus.isNamed && bus.name);
  return name ? t('sends.busWithName', {label: bus.label, name}) : bus.label;
}
