import {findParameter} from '../../../hooks/useProfile';
import {getValue} from '../../../store/pathStore';
import {createParameterScale} from '../../../utils/scales';

/** Returns the scale of the console parameter at `path`. */
export function getParameterScale(path) {
  const profile = getValue('profile');
  return createParameterScale(findParameter(profile, path), profile.tables);
}

/** Returns the console's step that is nearest to `value` within the range of the parameter at `path`. */
export function snapToParameter(path, value) {
  const scale = getParameterScale(path);
  return scale.toValue(scale.toPosition(value));
}
