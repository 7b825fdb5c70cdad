import type {
  Browser,
  BrowserContextOptions,
  LaunchOptions,
  Page,
  WebSocketRoute,
} from '@playwright/test';
import { SOCKET_PATH } from '@ripieno/core/contracts/socket';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

// Chromium reads only the last --disable-features, so this list replaces Playwright's own.
const DISABLED_FEATURES = [
  // Each of these would start a renderer for the address bar of every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // A device has one page, so its spare renderer would never be used.
  'SpareRendererForSitePerProcess',
  // Playwright disables these too.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

// The same holds for --enable-features.
const ENABLED_FEATURES = [
  // Every response would otherwise pass through another process.
  'NetworkServiceInProcess2',
  // Playwright enables these too.
  'CDPScreenshotNewSurface',
  'SkipListAccountsWithoutGaiaCookies',
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    `--enable-features=${ENABLED_FEATURES.join(',')}`,
    '--disable-gpu',
    '--in-process-gpu',
    '--disable-quic',
    // Only loopback resolves, so neither the browser nor the app can reach another host.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

export interface DeviceOptions extends BrowserContextOptions {
  /** Starts signed in as this user. */
  user?: { id: string; token: string };
  path?: string;
  localStorage?: Record<string, string>;
}

export interface Device extends Page {
  /** Cuts or restores the network, including the open socket. */
  setOffline(isOffline: boolean): Promise<void>;
}

/** Runs in every document of a device, and writes only in the first. */
function seedLocalStorage(values: Record<string, string>): void {
  if (location.protocol !== 'http:' || localStorage.getItem('test/isSeeded')) return;
  localStorage.setItem('test/isSeeded', 'true');
  for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
}

/** Opens the app in a browser profile of its own: by default a phone in London. */
export async function openDevice(
  browser: Browser,
  serverUrl: string,
  { user, path = '/', localStorage, ...contextOptions }: DeviceOptions = {},
): Promise<Device> {
  const storedValues = {
    ...(user && { 'ripieno.session': JSON.stringify({ token: user.token, userId: user.id }) }),
    ...localStorage,
  };
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  // The `storageState` option would open a second window for every device.
  await context.addInitScript(seedLocalStorage, storedValues);

  // Chromium's offline mode leaves an established WebSocket connected.
  let isOffline = false;
  const sockets: WebSocketRoute[] = [];
  await context.routeWebSocket(`**${SOCKET_PATH}`, async (socket) => {
    if (isOffline) await socket.close();
    else sockets.push(socket, socket.connectToServer());
  });

  const page = await context.newPage();
  await page.goto(path);
  return Object.assign(page, {
    async setOffline(value: boolean) {
      isOffline = value;
      await context.setOffline(value);
      if (value) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
  });
}
