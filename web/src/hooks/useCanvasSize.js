import useElementSize from './useElementSize';

/** Returns the size in device pixels of the canvas in `canvasRef`, whose CSS sets its layout size. */
export default function useCanvasSize(canvasRef) {
  const {width, height} = useElementSize(canvasRef);
  return {
    width: Math.round(width * window.devicePixelRatio),
    height: Math.round(height * window.devicePixelRatio),
  };
}
