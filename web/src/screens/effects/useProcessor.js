import {useTranslation} from 'react-i18next';
import useChannel from '../../hooks/useChannel';
import useValues from '../../hooks/useValues';

/** Returns what the screen shows of one processor. `algorithm` is undefined while it is unknown. */
export default function useProcessor(number, catalog) {
  const {t} = useTranslation('effects');
  const {colour} = useChannel(`fxReturns.${number}`);
  const [algorithmNumber, presetName, isDisabled] = useValues(
    ['algorithm', 'presetName', 'isDisabled'].map(
      field => `effects.${number}.${field}`,
    ),
  );
  return {
    number,
    colour,
    isDisabled,
    label: t('processor', {number}),
    patchName: isDisabled
      ? t('usedByPrevious', {number: number - 1})
      : (presetName ?? t('unread')),
    algorithm: isDisabled ? undefined : catalog.algorithms[algorithmNumber],
  };
}
