// Usage: npm run screenshots [-- <route pattern>…] [--data demo] [--width 390] [--theme light]
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../scripts/expoCli';
import { launchOptions, openDevice } from './support/browser';
import buildWebApp, { WEB_DIRECTORY } from './support/buildWebApp';
import { DATA_SET_SEEDERS } from './support/screens/dataSets';
import { LOGINS, SCREENS_BY_LOGIN } from './support/screens/screenList';
import { type ScreenVisit, visitScreens } from './support/screens/visitScreens';
import { startTestServer } from './support/testServer';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');
const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 820: 1180, 1280: 800 };
/** No event reports that measured layouts, lazy charts and score pages have followed a resize. */
const RESIZE_DELAY_MS = 400;

/** Returns the choices that an option names, or all of them when it is not given. */
function selectChoices<const Choice>(choices: Choice[], names: string[] | undefined): Choice[] {
  const unknownName = names?.find((name) => !choices.map(String).includes(name));
  if (unknownName)
    throw new Error(`Expected one of ${choices.join(', ')}, received ${unknownName}`);
  return choices.filter((choice) => names?.includes(String(choice)) ?? true);
}

const repeatableOption = { type: 'string', multiple: true } as const;
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { data: repeatableOption, width: repeatableOption, theme: repeatableOption },
});
const routePattern = new RegExp(positionals.join('|'), 'i');
const dataSetNames = selectChoices(['demo', 'empty'], options.data);
const widths = selectChoices([320, 390, 820, 1280], options.width);
const themes = selectChoices(['light', 'dark'], options.theme);

async function captureVariants(
  page: Page,
  { waitUntilLoaded }: ScreenVisit,
  dataSetName: string,
  fileName: string,
): Promise<void> {
  for (const width of widths) {
    await page.setViewportSize({ width, height: HEIGHTS_BY_WIDTH[width] });
    await waitUntilLoaded();
    await page.waitForTimeout(RESIZE_DELAY_MS);
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilLoaded();
      const path = join(OUTPUT_DIRECTORY, `${dataSetName}-${width}-${colorScheme}`, fileName);
      await page.screenshot({ path, animations: 'disabled' });
    }
  }
}

async function captureDataSet(
  browser: Browser,
  dataSetName: keyof typeof DATA_SET_SEEDERS,
): Promise<void> {
  const server = await startTestServer({ WEB_DIR: WEB_DIRECTORY });
  try {
    const dataSet = await DATA_SET_SEEDERS[dataSetName](server);
    for (const login of LOGINS) {
      const screens = SCREENS_BY_LOGIN[login].filter(({ route }) => routePattern.test(route));
      if (screens.length === 0) continue;
      const page = await openDevice(browser, server.url, { user: dataSet.users[login] });
      for await (const visit of visitScreens(page, screens, dataSet)) {
        await captureVariants(page, visit, dataSetName, `${login}-${visit.name}.png`);
        console.log(`${dataSetName} ${login} ${visit.name}`);
      }
      await page.context().close();
    }
  } finally {
    await server.stop();
  }
}

buildWebApp();
const browser = await chromium.launch(launchOptions);
try {
  for (const dataSetName of dataSetNames) await captureDataSet(browser, dataSetName);
} finally {
  await browser.close();
}
