import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
  test as baseTest,
} from '@playwright/test';
import type { Device } from './browser';
import { DevicePool, type PoolOptions } from './devicePool';
import { readSignInCode } from './factories';
import type { TestServer } from './testServer';
import { WorkerServer } from './workerServer';

export { expect };

export interface JourneyOptions {
  /** Whether a test may get the server and data of an earlier test in its file. */
  isServerShared: boolean;
}

interface JourneyFixtures {
  openDevice: (options?: PoolOptions) => Promise<Device>;
  server: TestServer;
}

interface WorkerFixtures {
  devicePool: DevicePool;
  workerServer: WorkerServer;
}

/** A journey runs against the real server, and fails on an uncaught error in the app. */
export const test = baseTest.extend<JourneyOptions & JourneyFixtures, WorkerFixtures>({
  isServerShared: [false, { option: true }],

  devicePool: [({ browser }, use) => use(new DevicePool(browser)), { scope: 'worker' }],

  workerServer: [
    async ({}, use) => {
      const workerServer = new WorkerServer();
      await use(workerServer);
      await workerServer.stopServer();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer, isServerShared }, use, { file, testId }) {
    await use(await workerServer.acquireServer(isServerShared ? file : testId));
  },

  async openDevice({ devicePool, server }, use, testInfo) {
    const devices: Device[] = [];
    const pageErrors: Error[] = [];
    await use(async (options) => {
      const device = await devicePool.acquireDevice(server.url, options);
      pageErrors.push(...(await device.pageErrors()));
      device.on('pageerror', (error) => pageErrors.push(error));
      devices.push(device);
      return device;
    });
    for (const [index, device] of devices.entries()) {
      if (testInfo.status !== 'passed' && !device.isClosed()) {
        await device.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      }
      await devicePool.releaseDevice(device);
    }
    expect(pageErrors).toEqual([]);
  },
});

/** A string `name` must match the whole accessible name. */
export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function selectOption(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function fillField(scope: Page | Locator, label: string, value: string): Promise<void> {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

/** Ignores the screens that stay mounted, but hidden, below the current one. */
export function findText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

/** Completes the sign-in screen with the code that the server mails to `email`. */
export async function signInByCode(page: Page, server: TestServer, email: string): Promise<void> {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('Sign-in code')).toBeAttached();
  await fillField(page, 'Sign-in code', readSignInCode(server, email));
}

/** Presses the button that opens the file chooser, and selects `files` in it. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}
