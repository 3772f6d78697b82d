import {askConfirmation} from '../../store/useNoticeStore';
import {formatBuses} from '../../utils/headphones';
import i18next from '../../utils/i18n';

/** Asks the question `questions.KEY` about `bus`, and resolves with the answer. */
export default function askAboutBus(key, bus) {
  const t = i18next.getFixedT(null, 'monitors', `questions.${key}`);
  const variables = {bus: formatBuses(bus.buses), name: bus.musicianName};
  return askConfirmation({
    title: t('title', variables),
    message: t('message', variables),
    confirmLabel: t('confirm'),
    isDestructive: key === 'release',
  });
}
