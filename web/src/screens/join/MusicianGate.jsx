import LoadingState from '../../components/LoadingState';
import useRole from '../../hooks/useRole';
import JoinRefused from './JoinRefused';

/** Joins as a musician, and shows `children` once the musician's state has arrived. */
export default function MusicianGate({children}) {
  const {isJoined, failure} = useRole('musician');
  if (failure) {
    return <JoinRefused failure={failure} />;
  }
  return isJoined ? children : <LoadingState />;
}
