import { useEffect } from "react";

const KEY_ZOOM = 1.6;

/** Arrow keys turn the page. The wheel, a trackpad's pinch, and + and − zoom. */
const useDesktopInput = ({ turnBy, zoomBy }) => {
  useEffect(() => {
    const zoomIn = () => zoomBy(KEY_ZOOM, null, true);
    const actions = {
      ArrowLeft: () => turnBy(-1),
      ArrowRight: () => turnBy(1),
      "+": zoomIn,
      "=": zoomIn,
      "-": () => zoomBy(1 / KEY_ZOOM, null, true),
    };
    const onKey = ({ key, altKey, ctrlKey, metaKey }) =>
      !(altKey || ctrlKey || metaKey) && actions[key]?.();
    const onWheel = (event) => {
      event.preventDefault();
      const factor = Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 400));
      zoomBy(factor, { x: event.clientX, y: event.clientY }, false);
    };
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true, passive: false };
    window.addEventListener("keydown", onKey, options);
    window.addEventListener("wheel", onWheel, options);
    return () => listening.abort();
  }, [turnBy, zoomBy]);
};

export default useDesktopInput;
