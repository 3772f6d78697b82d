import {create} from 'zustand';

/** Whether every fader and slider moves in fine steps, as it does while Shift is held. */
const useFineModeStore = create(set => ({
  isFineMode: false,
  toggleFineMode: () => set(state => ({isFineMode: !state.isFineMode})),
}));

export default useFineModeStore;
