import useNoticeStore from '../store/useNoticeStore';
import ConfirmSheet from './ConfirmSheet';

/** Shows the question of `askConfirmation`. */
export default function PendingConfirmation() {
  const confirmation = useNoticeStore(state => state.confirmation);
  if (!confirmation) {
    return null;
  }
  const {question, answer} = confirmation;
  return (
    <ConfirmSheet
      {...question}
      onConfirm={() => answer(true)}
      onClose={() => answer(false)}
    />
  );
}
