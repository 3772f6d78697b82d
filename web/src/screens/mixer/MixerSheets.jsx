import {useEffect} from 'react';
import BusSheet from './BusSheet';
import MuteGroupsSheet from './MuteGroupsSheet';
import useMixerSheetStore, {showSheet} from './useMixerSheetStore';

const closeSheet = () => showSheet(null);

/** Shows the sheet of `showSheet`, and closes it when the Mixer is left. */
export default function MixerSheets({view, onSelectBus}) {
  const sheetName = useMixerSheetStore(state => state.sheetName);
  useEffect(() => closeSheet, []);

  if (sheetName === 'bus') {
    return <BusSheet view={view} onSelect={onSelectBus} onClose={closeSheet} />;
  }
  return sheetName === 'muteGroups' && <MuteGroupsSheet onClose={closeSheet} />;
}
