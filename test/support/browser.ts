import type {
  Browser,
  BrowserContextOptions,
  LaunchOptions,
  Page,
  WebSocketRoute,
} from '@playwright/test';
import { SOCKET_PATH } from '@ripieno/core/contracts/socket';
import which from 'which';

const CHROMIUM_COMMANDS = [
  // Preferred, because it spends no CPU on a browser window.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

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
export const DEVICE_TIME_ZONE = 'Europe/London';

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

interface AppOptions {
  /** Starts signed in as this user. */
  user?: { id: string; token: string };
  path?: string;
  localStorage?: Record<string, string>;
}

export type DeviceOptions = AppOptions & BrowserContextOptions;

export interface Device extends Page {
  /** Cuts or restores the network, including the open socket. */
  setOffline(isOffline: boolean): Promise<void>;
}

/** Runs in the page before the app does. */
function replaceStorage(values: Record<string, string>): void {
  for (const name of ['keyval-store', 'ripieno-files']) indexedDB.deleteDatabase(name);
  localStorage.clear();
  for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
}

/** NetInfo listens for this event, which the headless shell's offline mode does not dispatch. */
function dispatchConnectionChanges(): void {
  const { connection } = navigator as Navigator & { connection: EventTarget };
  for (const type of ['online', 'offline']) {
    addEventListener(type, () => connection.dispatchEvent(new Event('change')));
  }
}

/** Starts the app on `device` as if it had just been installed. */
export async function launchApp(
  device: Device,
  { user, path = '/', localStorage }: AppOptions,
): Promise<void> {
  const initScript = await device.addInitScript(replaceStorage, {
    ...(user && { 'ripieno.session': JSON.stringify({ token: user.token, userId: user.id }) }),
    ...localStorage,
  });
  await device.goto(path);
  await initScript.dispose();
}

/** Opens the app in a browser profile of its own: by default a phone in London. */
export async function openDevice(
  browser: Browser,
  serverUrl: string,
  { user, path = '/', localStorage, ...contextOptions }: DeviceOptions = {},
): Promise<Device> {
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: DEVICE_TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  await context.addInitScript(dispatchConnectionChanges);

  // Chromium's offline mode leaves an established WebSocket connected.
  let isOffline = false;
  const sockets: WebSocketRoute[] = [];
  await context.routeWebSocket(`**${SOCKET_PATH}`, async (socket) => {
    if (isOffline) await socket.close();
    else sockets.push(socket, socket.connectToServer());
  });

  const device = Object.assign(await context.newPage(), {
    async setOffline(value: boolean) {
      isOffline = value;
      await context.setOffline(value);
      if (value) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
  });
  await launchApp(device, { user, path, localStorage });
  return device;
}
