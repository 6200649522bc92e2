/** `setTimeout` would wait a whole frame, and `setImmediate` is a microtask that would keep Cancel out. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
