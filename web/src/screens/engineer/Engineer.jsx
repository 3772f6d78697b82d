import locale from '../../assets/locales/engineer.json';
import LoadingState from '../../components/LoadingState';
import useRole from '../../hooks/useRole';
import {registerLocale} from '../../utils/i18n';
import JoinRefused from '../join/JoinRefused';
import PinEntry from './PinEntry';
import Shell from './Shell';

registerLocale('engineer', locale);

const PIN_ERRORS = ['pin_required', 'invalid_pin', 'pin_locked'];

/** Joins as an engineer. The PIN is asked for in place, so the address keeps its screen. */
export default function Engineer() {
  const {isJoined, failure} = useRole('engineer');
  if (failure) {
    return PIN_ERRORS.includes(failure.error) ? (
      <PinEntry />
    ) : (
      <JoinRefused failure={failure} />
    );
  }
  return isJoined ? <Shell /> : <LoadingState />;
}
