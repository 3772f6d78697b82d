import request from '../../store/request';
import {dismissToast} from '../../store/useNoticeStore';

/** Sets one routing path, and resolves with whether the bridge accepted it. Refusals and questions are shown. */
export default async function writePatch(path, value) {
  // The Undo of an earlier patch's toast would now revert this one.
  dismissToast();
  const result = await request('set', {path, v: value});
  return !result.error;
}
