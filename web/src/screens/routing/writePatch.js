import request from '../../store/request';

/** Sets one routing path, and resolves with whether the bridge accepted it. Refusals and questions are shown. */
export default async function writePatch(path, value) {
  const result = await request('set', {path, v: value});
  return !result.error;
}
