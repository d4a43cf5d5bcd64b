// These functions run in the page, so that no timing includes a round trip to the test runner.

/** Sets `window.launchDuration` to the time from navigation to the first frame with a Calculate button. */
export function recordLaunchDuration() {
  window.launchDuration = new Promise((resolve) => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector('[aria-label="Calculate"]')) return;
      observer.disconnect();
      requestAnimationFrame(() => setTimeout(() => resolve(performance.now())));
    });
    observer.observe(document, { childList: true, subtree: true });
  });
}

/**
 * Types `text` into `element`, or clicks it if there is no text. Resolves to the milliseconds until the end of
 * the first frame in which `resultSelector` matches.
 */
export async function measureInteraction(element, { text, resultSelector = 'body' }) {
  const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  await waitForFrame();

  const startTime = performance.now();
  if (text === undefined) {
    element.click();
  } else {
    // The prototype's setter bypasses React's record of the value, as a real keystroke does.
    Object.getOwnPropertyDescriptor(Object.getPrototypeOf(element), 'value').set.call(element, text);
    element.dispatchEvent(new Event('input', { bubbles: true }));
  }

  do await waitForFrame();
  while (!document.querySelector(resultSelector));
  return performance.now() - startTime;
}
