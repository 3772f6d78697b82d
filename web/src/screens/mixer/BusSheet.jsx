import useValues from '../../hooks/useValues';
import MenuSheet from '../../modals/MenuSheet';
import {describeChannel} from '../../utils/channels';
import {t} from './text';

/** Lists the buses of `view`, each with its musician or whether it is half of a stereo pair. */
export default function BusSheet({view, onSelect, onClose}) {
  const musicianNames = useValues(
    view.busNumbers.map(number => `aux.${number}.musicianName`),
  );
  const pairLinks = useValues(
    view.busNumbers.map(number => `auxPairs.${Math.ceil(number / 2)}.linked`),
  );

  const items = view.busNumbers.map((number, index) => {
    const bus = describeChannel(`aux.${number}`);
    const details = [
      musicianNames[index] && t('sends.musician', {name: musicianNames[index]}),
      pairLinks[index] && t('sends.stereo'),
    ];
    return {
      label: bus.isNamed
        ? t('sends.busWithName', {label: bus.label, name: bus.name})
        : bus.label,
      detail: details.filter(Boolean).join(' · '),
      isSelected: number === view.busNumber,
      onClick: () => onSelect(number),
    };
  });
  return (
    <MenuSheet title={t('sends.pickTitle')} items={items} onClose={onClose} />
  );
}
