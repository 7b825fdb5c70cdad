import type { Browser } from '@playwright/test';
import { type Device, type DeviceOptions, launchApp, openDevice, PHONE_VIEWPORT } from './browser';

/** The events that tests listen for. Playwright has listeners of its own for some others. */
const PAGE_EVENTS = [
  'console',
  'domcontentloaded',
  'pageerror',
  'request',
  'requestfailed',
  'response',
];

export type PoolOptions = DeviceOptions & {
  /** Needed by a test that installs a clock, which cannot be undone. */
  isSingleUse?: boolean;
};

/**
 * Reuses a worker's devices between tests. Chromium keeps the compiled app when a page loads it
 * again from the same origin. A device with an option that a page cannot change is never reused.
 */
export class DevicePool {
  private readonly reusableDevices = new Set<Device>();
  private readonly idleDevices: Device[] = [];

  constructor(private readonly browser: Browser) {}

  /** `serverUrl` must be the same in every call. */
  async acquireDevice(
    serverUrl: string,
    { isSingleUse, ...options }: PoolOptions = {},
  ): Promise<Device> {
    const { user, path, localStorage, viewport, colorScheme, ...fixedOptions } = options;
    const isReusable = !isSingleUse && Object.keys(fixedOptions).length === 0;
    const idleDevice = isReusable ? this.idleDevices.pop() : undefined;
    if (idleDevice) {
      await idleDevice.setViewportSize(viewport ?? PHONE_VIEWPORT);
      await idleDevice.emulateMedia({ colorScheme: colorScheme ?? 'light' });
      await idleDevice.setOffline(false);
      await idleDevice.clearPageErrors();
      await launchApp(idleDevice, { user, path, localStorage });
      return idleDevice;
    }
    const device = await openDevice(this.browser, serverUrl, options);
    if (isReusable) this.reusableDevices.add(device);
    return device;
  }

  async releaseDevice(device: Device): Promise<void> {
    const context = device.context();
    const isOnlyPage = !device.isClosed() && context.pages().length === 1;
    if (!this.reusableDevices.has(device) || !isOnlyPage) return context.close();
    for (const event of PAGE_EVENTS) device.removeAllListeners(event);
    // Its app keeps running, and must not reach the server during the next test.
    await device.setOffline(true);
    await device.unrouteAll({ behavior: 'ignoreErrors' });
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    this.idleDevices.push(device);
  }
}
