import { expect, type Page, type Request } from '@playwright/test';
import type { DataSet } from './dataSets';
import type { ListedScreen } from './screenList';

const PARAMETER_PATTERN = /\{(\w+)\}/g;
const LOAD_TIMEOUT_MS = 60_000;

/** Returns null when `parameters` lacks a name that `path` uses. */
function expandPath(path: string, parameters: DataSet['parameters']): string | null {
  const url = path.replace(PARAMETER_PATTERN, (match, name: string) => parameters[name] ?? match);
  return url.includes('{') ? null : url;
}

/** Waits two frames first, so that React has committed whatever the last event caused. */
function isContentRendered(page: Page): Promise<boolean> {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    const placeholders = document.querySelectorAll(
      '[aria-label=Loading], [role=img][aria-label^="Page "]:not(:has(canvas))',
    );
    return (
      document.body.innerText.trim() !== '' &&
      ![...placeholders].some((placeholder) => placeholder.checkVisibility())
    );
  });
}

/** Returns a function that waits until `page` has no open request, skeleton or undrawn score page. */
export function trackLoading(page: Page): () => Promise<void> {
  const openRequests = new Set<Request>();
  let requestCount = 0;
  page.on('request', (request) => {
    openRequests.add(request);
    requestCount++;
  });
  page.on('response', (response) => openRequests.delete(response.request()));
  page.on('requestfailed', (request) => openRequests.delete(request));
  // Requests of the previous document may end without an event.
  page.on('domcontentloaded', () => openRequests.clear());

  async function isLoaded(): Promise<boolean> {
    const initialCount = requestCount;
    return (
      openRequests.size === 0 && (await isContentRendered(page)) && requestCount === initialCount
    );
  }
  return () =>
    expect
      .poll(isLoaded, { message: `${page.url()} loads`, intervals: [50], timeout: LOAD_TIMEOUT_MS })
      .toBe(true);
}

/** Navigates as the browser's Forward button does. `page.goto` would restart the app each time. */
async function navigateWithoutReload(page: Page, url: string): Promise<void> {
  const readText = (): Promise<string> => page.locator('body').innerText();
  const previousText = await readText();
  await page.evaluate((nextUrl) => {
    history.pushState(null, '', nextUrl);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await expect.poll(readText, { message: `${url} opens`, intervals: [50] }).not.toBe(previousText);
}

export interface ScreenVisit {
  /** The route's name, followed by the segment's label if one was opened. */
  name: string;
  /** Waits again, as after a change of viewport. */
  waitUntilLoaded: () => Promise<void>;
}

/** Opens each screen by its URL, and then each of its segments. Yields when one has loaded. */
export async function* visitScreens(
  page: Page,
  screens: ListedScreen[],
  { parameters, routesWithoutTabs }: DataSet,
): AsyncGenerator<ScreenVisit> {
  const waitUntilLoaded = trackLoading(page);
  let isFirstScreen = true;
  for (const { route, path, tabs = [] } of screens) {
    const url = expandPath(path, parameters);
    if (url === null) continue;
    await (isFirstScreen ? page.goto(url) : navigateWithoutReload(page, url));
    isFirstScreen = false;
    await waitUntilLoaded();
    // The app redirects an unknown URL to Home or sign-in.
    expect(new URL(page.url()).pathname).toBe(url);
    yield { name: route, waitUntilLoaded };

    for (const label of routesWithoutTabs.includes(route) ? [] : tabs) {
      await page.getByRole('tab', { name: label, exact: true }).tap();
      await waitUntilLoaded();
      yield { name: `${route}-${label.replaceAll(' ', '-')}`, waitUntilLoaded };
    }
  }
}
