import {getValue} from '../../store/pathStore';
import {CANCELLED} from '../../store/request';
import {askConfirmation, showToast} from '../../store/useNoticeStore';
import {isSameName, requestMonitor} from '../../utils/headphones';
import i18next from '../../utils/i18n';

/**
 * Saves the current mix as `name`, and asks before it replaces a mix: the one
 * that has `id`, or else one that has that name. Resolves as `request` does.
 */
export default async function saveMix(name, {id, isSilent}) {
  const t = i18next.getFixedT(null, 'musician');
  const replacedId =
    id ?? getValue('monitor.mixes').find(mix => isSameName(mix.name, name))?.id;
  const question = {
    title: t('mixes.replaceTitle', {name}),
    message: t('mixes.replaceMessage'),
    confirmLabel: t('mixes.replace'),
  };
  if (replacedId && !(await askConfirmation(question))) {
    return CANCELLED;
  }
  const result = await requestMonitor(
    'save',
    {name, id: replacedId},
    {isSilent},
  );
  if (!result.error) {
    showToast(t('mixes.saved', {name}));
  }
  return result;
}
