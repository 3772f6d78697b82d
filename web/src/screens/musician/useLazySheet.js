import {useState} from 'react';
import {showFailure} from '../../store/request';

/**
 * Loads a sheet when it is first opened, which keeps it out of the first load.
 * `Sheet` is its component while it is open, and otherwise undefined.
 */
export default function useLazySheet(importSheet) {
  const [sheetModule, setSheetModule] = useState(null);
  return {
    Sheet: sheetModule?.default,
    open: () =>
      importSheet().then(setSheetModule, () => showFailure({error: 'offline'})),
    close: () => setSheetModule(null),
  };
}
