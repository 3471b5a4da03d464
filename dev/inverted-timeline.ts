/** The timeline is flipped vertically, so a browser would scroll it against the wheel. */
export function invertTimelineWheel(): void {
  window.addEventListener(
    "wheel",
    event => {
      if (!(event.target instanceof Element)) return;
      const timeline = event.target.closest('[data-testid="timeline"]');
      if (!timeline) return;
      event.preventDefault();
      timeline.scrollTop -= event.deltaY;
    },
    { passive: false }
  );
}

/**
 * FlashList locates its zero-height start marker with `getBoundingClientRect`,
 * which, unlike a phone's measurement, includes the flip.
 */
export function unflipTimelineMeasurement(): void {
  const { getBoundingClientRect } = Element.prototype;
  Element.prototype.getBoundingClientRect = function (this: Element) {
    const rect = getBoundingClientRect.call(this);
    const timeline = this.parentElement?.parentElement;
    if (rect.height > 0 || timeline?.dataset.testid !== "timeline") return rect;
    const { top, bottom } = getBoundingClientRect.call(timeline);
    return new DOMRect(rect.x, top + bottom - rect.y, rect.width, 0);
  };
}
