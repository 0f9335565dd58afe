// Zoom by pinch, double tap, Ctrl and wheel, or buttons. It widens the pages, which then redraw.
const [LEAST, MOST, STEP, DOUBLE_TAP] = [1, 5, 1.5, 2.5];

const spreadOf = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
const middleOf = ([a, b]) => ({
  clientX: (a.clientX + b.clientX) / 2,
  clientY: (a.clientY + b.clientY) / 2,
});

export function allowZoom(scroller, pages, { zoomIn, zoomOut }) {
  let zoom = 1;
  let pinch = null;
  const centre = () => ({ clientX: scroller.clientWidth / 2, clientY: scroller.clientHeight / 2 });

  /** What lies under the given point stays there. */
  function zoomTo(wanted, { clientX, clientY } = centre()) {
    const before = pages.getBoundingClientRect();
    zoom = Math.min(MOST, Math.max(LEAST, wanted));
    pages.style.setProperty("--zoom", zoom);
    const after = pages.getBoundingClientRect();
    scroller.scrollBy(
      after.left + ((clientX - before.left) * after.width) / before.width - clientX,
      after.top + ((clientY - before.top) * after.height) / before.height - clientY,
    );
    zoomOut.disabled = zoom === LEAST;
    zoomIn.disabled = zoom === MOST;
  }

  const listen = (name, listener) => scroller.addEventListener(name, listener, { passive: false });
  listen("touchstart", ({ touches }) => {
    pinch = touches.length === 2 ? { spread: spreadOf(touches), zoom } : null;
  });
  listen("touchmove", (event) => {
    if (!pinch || event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    zoomTo((pinch.zoom * spreadOf(event.touches)) / pinch.spread, middleOf(event.touches));
  });
  listen("wheel", (event) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomTo(zoom * Math.exp(-event.deltaY / 200), event);
  });
  listen("dblclick", (event) => zoomTo(zoom > LEAST ? LEAST : DOUBLE_TAP, event));
  zoomIn.onclick = () => zoomTo(zoom * STEP);
  zoomOut.onclick = () => zoomTo(zoom / STEP);
  zoomOut.disabled = true;
}
