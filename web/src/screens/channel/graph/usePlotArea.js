import {useMemo} from 'react';
import useElementSize from '../../../hooks/useElementSize';

const MARGIN = {left: 38, top: 20, right: 22, bottom: 30};

/** Returns the plot's rectangle within the element in `ref`, or null until that is measured. */
export default function usePlotArea(ref) {
  const size = useElementSize(ref);
  const width = size.width - MARGIN.left - MARGIN.right;
  const height = size.height - MARGIN.top - MARGIN.bottom;
  return useMemo(
    () =>
      width > 0 && height > 0
        ? {left: MARGIN.left, top: MARGIN.top, width, height}
        : null,
    [width, height],
  );
}
