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
