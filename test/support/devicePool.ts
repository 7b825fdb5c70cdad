import type { Browser } from '@playwright/test';
import { type Device, type DeviceOptions, launchApp, openDevice, PHONE_VIEWPORT } from './browser';

export type PoolOptions = DeviceOptions & {
  /** Needed by a test that installs a clock or exposes a function, which cannot be undone. */
  isSingleUse?: boolean;
};

/**
 * Reuses a worker's default phones between tests. Chromium keeps the compiled app when a page loads
 * it again from the same origin. A device with a browser context option is never reused.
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
    const { user, path, localStorage, ...contextOptions } = options;
    const isReusable = !isSingleUse && Object.keys(contextOptions).length === 0;
    const idleDevice = isReusable ? this.idleDevices.pop() : undefined;
    if (idleDevice) {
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
    // Its app keeps running, and must not reach the next test's server.
    await device.setOffline(true);
    await device.unrouteAll({ behavior: 'ignoreErrors' });
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await device.setViewportSize(PHONE_VIEWPORT);
    this.idleDevices.push(device);
  }
}
