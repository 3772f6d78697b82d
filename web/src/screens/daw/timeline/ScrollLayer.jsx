import {useLayoutEffect, useRef} from 'react';
import {useShallow} from 'zustand/react/shallow';
import classNames from '../../../utils/classNames';
import {getTile} from './geometry';
import styles from './Timeline.module.css';
import {useViewStore} from './viewStore';

/**
 * Fills its parent's height with `children(tile)`, drawn for the `getTile` of the
 * view. Scrolling only translates the layer, and renders once for each screenful.
 */
export default function ScrollLayer({className, children}) {
  const tile = useViewStore(useShallow(getTile));
  const layerRef = useRef(null);

  useLayoutEffect(() => {
    const {style} = layerRef.current;
    function translateLayer({startSeconds}) {
      const x = (tile.startSeconds - startSeconds) * tile.pixelsPerSecond;
      style.transform = `translateX(${Math.round(x)}px)`;
    }
    translateLayer(useViewStore.getState());
    return useViewStore.subscribe(translateLayer);
  }, [tile]);

  return (
    <div
      ref={layerRef}
      className={classNames(styles.layer, className)}
      style={{width: tile.width}}>
      {children(tile)}
    </div>
  );
}
