import copyIcon from '@material-design-icons/svg/filled/content_copy.svg?raw';
import linkIcon from '@material-design-icons/svg/filled/link.svg?raw';
import moreIcon from '@material-design-icons/svg/filled/more_vert.svg?raw';
import personIcon from '@material-design-icons/svg/filled/person.svg?raw';
import maximumIcon from '@material-design-icons/svg/filled/vertical_align_top.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton';
import useCanWrite from '../../hooks/useCanWrite';
import useControl from '../../hooks/useControl';
import MenuSheet from '../../modals/MenuSheet';
import {copyMainMix, formatBuses} from '../../utils/headphones';
import askAboutBus from './askAboutBus';
import AssignSheet from './AssignSheet';
import MaximumSheet from './MaximumSheet';

/** Opens the menu of a bus's less frequent actions. */
export default function BusMenuButton({bus}) {
  const {t} = useTranslation('monitors');
  const link = useControl(`auxPairs.${Math.ceil(bus.id / 2)}.linked`);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const label = formatBuses(bus.buses);
  const linkAction = link.value ? 'unlink' : 'link';

  const items = [
    {
      label: t('headphones:mainMix.action'),
      icon: copyIcon,
      onClick: () => copyMainMix(bus),
    },
    {
      label: t('bus.setMaximum'),
      icon: maximumIcon,
      onClick: () => setOpenSheet('maximum'),
    },
    bus.musicianName && {
      label: t('bus.reassign'),
      icon: personIcon,
      onClick: () => setOpenSheet('assign'),
    },
    !link.isAbsent && {
      label: t(`bus.${linkAction}`),
      icon: linkIcon,
      async onClick() {
        if (await askAboutBus(linkAction, bus)) {
          link.set(!link.value);
        }
      },
    },
  ];

  return (
    <>
      <IconButton
        icon={moreIcon}
        label={t('actions.more', {name: label})}
        disabled={!useCanWrite()}
        onClick={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={label}
          items={items.filter(Boolean)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'maximum' && (
        <MaximumSheet bus={bus} onClose={closeSheet} />
      )}
      {openSheet === 'assign' && <AssignSheet bus={bus} onClose={closeSheet} />}
    </>
  );
}
