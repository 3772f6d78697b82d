import {create} from 'zustand';

/**
 * The Mixer's open sheet: 'bus', 'muteGroups' or null. It is kept outside its
 * button, which another replaces when the device rotates.
 */
const useMixerSheetStore = create(() => ({sheetName: null}));

/** Opens the named sheet, or with null closes it. */
export function showSheet(sheetName) {
  useMixerSheetStore.setState({sheetName});
}

export default useMixerSheetStore;
