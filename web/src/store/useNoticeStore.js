import {create} from 'zustand';

const TOAST_DURATION_MS = 5000;

/** The toast and the question that are on screen; each is null when there is none. */
const useNoticeStore = create(() => ({toast: null, confirmation: null}));
let toastTimer;

/** Removes the toast. */
export function dismissToast() {
  useNoticeStore.setState({toast: null});
}

/** Shows `message` for a few seconds, in place of any other. `action` is `{label, onClick}`. */
export function showToast(message, {isError = false, action} = {}) {
  useNoticeStore.setState({toast: {message, isError, action}});
  clearTimeout(toastTimer);
  toastTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
}

/**
 * Asks `{title, message, confirmLabel, isDestructive}` and resolves with the
 * answer. A question that another replaces resolves with false.
 */
export function askConfirmation(question) {
  useNoticeStore.getState().confirmation?.answer(false);
  return new Promise(resolve => {
    function answer(isConfirmed) {
      useNoticeStore.setState({confirmation: null});
      resolve(isConfirmed);
    }
    useNoticeStore.setState({confirmation: {question, answer}});
  });
}

export default useNoticeStore;
