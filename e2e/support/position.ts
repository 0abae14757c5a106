import type { Page } from "@playwright/test";

/** From now on the browser's receiver is slow: its fixes wait until the returned function is called. */
export async function holdFixes(page: Page): Promise<() => Promise<void>> {
  const release = await page.evaluateHandle(() => {
    const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
    let open = () => {};
    const opened = new Promise<void>((resolve) => (open = resolve));
    navigator.geolocation.watchPosition = (onFix, ...rest) =>
      watch((position) => void opened.then(() => onFix(position)), ...rest);
    return open;
  });
  return () => release.evaluate((open) => open());
}
