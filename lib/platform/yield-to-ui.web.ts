/** Browsers stretch a repeated `setTimeout(0)` to 4 ms, which nearly doubles a run's time. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
