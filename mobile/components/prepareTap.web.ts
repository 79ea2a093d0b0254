import type { PointerEvent } from 'react';

/** While the finger is down, spares the browser work that it would do when the finger lifts. */
export function prepareTap(event: PointerEvent): void {
  if (event.pointerType !== 'touch') return;
  // The click still comes, but without the events that mimic a mouse.
  event.preventDefault();
  // A field that has gone leaves its caret, and each layout then searches the page for its place.
  if (!document.activeElement?.matches('input, textarea')) getSelection()?.removeAllRanges();
}
