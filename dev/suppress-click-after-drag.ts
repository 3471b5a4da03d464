const DRAG_THRESHOLD_PX = 10;

/** Browsers dispatch `click` after a mouse drag, which would call `onPress` after a swipe. */
export function suppressClickAfterDrag(): void {
  let pointerDownX = 0;
  window.addEventListener(
    "pointerdown",
    event => {
      pointerDownX = event.clientX;
    },
    { capture: true }
  );
  window.addEventListener(
    "click",
    event => {
      const isPointerClick = event.detail > 0;
      const distancePx = Math.abs(event.clientX - pointerDownX);
      if (isPointerClick && distancePx > DRAG_THRESHOLD_PX)
        event.stopPropagation();
    },
    { capture: true }
  );
}
