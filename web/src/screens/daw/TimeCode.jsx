import Digits from '../../components/Digits';
import useValue from '../../hooks/useValue';

/** The running time code, on its own so that nothing else renders with each of its changes. */
export default function TimeCode({className}) {
  return (
    <Digits className={className}>{useValue('transport.timeCode')}</Digits>
  );
}
