import type { TouchEvent } from 'react';

/** A touch this soon after scrolling may be meant only to stop it. */
const SETTLED_MS = 250;
const LONG_PRESS_MS = 400;

let scrolledAt = -Infinity;
let touchedAt = -Infinity;
addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true });

/**
 * Clicks as the finger lifts, as a phone app does. A browser would first paint, hit-test and mimic
 * a mouse. Any touch but a short, still one is left for the browser to judge.
 */
export const quickTap = {
  onTouchStart({ touches, timeStamp }: TouchEvent): void {
    touchedAt = touches.length === 1 ? timeStamp : -Infinity;
    // A field that has gone leaves its caret, and each layout then searches the page for its place.
    if (!document.activeElement?.matches('input, textarea')) getSelection()?.removeAllRanges();
  },
  onTouchMove(): void {
    touchedAt = -Infinity;
  },
  onTouchEnd(event: TouchEvent<HTMLElement>): void {
    const isTap =
      touchedAt - scrolledAt > SETTLED_MS && event.timeStamp - touchedAt < LONG_PRESS_MS;
    if (!isTap || !event.cancelable) return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
