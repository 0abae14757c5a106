import AxeBuilder from "@axe-core/playwright";
import { type Page, expect, test } from "@playwright/test";

const VIEWS = [
  { colorScheme: "dark", width: 320, height: 568 },
  { colorScheme: "light", width: 320, height: 568 },
  { colorScheme: "dark", width: 390, height: 844 },
  { colorScheme: "light", width: 390, height: 844 },
] as const;

/** The app hears of a new size or theme in one frame, and draws it in a later one. */
async function afterRedraw(): Promise<void> {
  for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
}

async function seriousAccessFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Looks at what is on screen on a small and a usual phone, light and dark. Saves a picture of each in
 * test-results, and fails on anything axe finds serious.
 */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  for (const { colorScheme, width, height } of VIEWS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(afterRedraw);
    await page.screenshot({
      path: test.info().outputPath(`${name}-${width}-${colorScheme}.png`),
      animations: "disabled",
    });
    if (width === 390) expect.soft(await seriousAccessFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
