import {describeError} from '../utils/describeError';
import Notice from './Notice';

/** The user's wording of a failed action; nothing while `error` is null. */
export default function ErrorNotice({error}) {
  return error && <Notice tone="danger" message={describeError(error)} />;
}
