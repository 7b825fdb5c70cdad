import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { ROOT_DIRECTORY } from '../../scripts/expoCli';
import { expect, test } from '../support/journey';
import { DATA_SET_SEEDERS } from '../support/screens/dataSets';
import { LOGINS, SCREENS_BY_LOGIN } from '../support/screens/screenList';
import { visitScreens } from '../support/screens/visitScreens';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
/** One test loads and analyses up to 50 screens. */
const SCREEN_LIST_TIMEOUT_MS = 10 * 60_000;
const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  selectors: false,
  // The rule is slow, and its findings are never serious.
  rules: { region: { enabled: false } },
};

function readDeclaredRoutes(): string[] {
  const screensDirectory = join(ROOT_DIRECTORY, 'mobile/src/screens');
  return readdirSync(screensDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => basename(path) === 'routes.ts')
    .map((path) => readFileSync(join(screensDirectory, path), 'utf8'))
    .flatMap((source) => source.match(/\w+(?=: \{\s+path:)/g) ?? []);
}

/**
 * Lists the texts and controls that cross a side of the window outside a horizontal scroller.
 * The document's scrollWidth would not reveal them, because every ScrollView clips its content.
 */
function listOverflowingElements(page: Page): Promise<string[]> {
  return page.locator('[dir=auto], [tabindex], input, textarea').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        if (left > -1 && right < window.innerWidth + 1) return false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (['auto', 'scroll'].includes(getComputedStyle(parent).overflowX)) return false;
        }
        return element.checkVisibility({ opacityProperty: true });
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

test('the screen list has every declared route', () => {
  const declaredRoutes = readDeclaredRoutes();
  const listedRoutes = LOGINS.flatMap((login) => SCREENS_BY_LOGIN[login].map(({ route }) => route));

  expect(declaredRoutes).toContain('SignIn');
  expect(declaredRoutes.filter((route) => !listedRoutes.includes(route))).toEqual([]);
});

test('the overflow check reports a button that is wider than the window', async ({
  openDevice,
}) => {
  const phone = await openDevice({ viewport: SMALL_PHONE_VIEWPORT });
  await phone.getByRole('button', { name: 'Send code' }).evaluate((button) => {
    button.style.width = '400px';
  });

  expect(await listOverflowingElements(phone)).toContain('Send code');
});

test('the axe check reports a field without a label', async ({ openDevice }) => {
  const phone = await openDevice({ viewport: SMALL_PHONE_VIEWPORT });
  await phone.getByRole('button', { name: 'Send code' }).evaluate((button) => {
    button.before(document.createElement('input'));
  });

  expect(await listSeriousViolations(phone)).toEqual([expect.stringMatching(/^label: <input>/)]);
});

for (const [dataSetName, colorScheme] of [
  ['demo', 'light'],
  ['empty', 'dark'],
] as const) {
  test.describe(`with ${dataSetName} data`, () => {
    // The demo is seeded once on a server, and the empty data must not follow it there.
    test.use({ isServerShared: dataSetName === 'demo' });

    for (const login of LOGINS) {
      test(`${login} screens have no console error, overflow or axe violation`, async ({
        server,
        openDevice,
      }) => {
        test.setTimeout(SCREEN_LIST_TIMEOUT_MS);
        const dataSet = await DATA_SET_SEEDERS[dataSetName](server);
        const user = dataSet.users[login];
        const phone = await openDevice({ user, viewport: SMALL_PHONE_VIEWPORT, colorScheme });
        const consoleErrors: string[] = [];
        phone.on('console', (message) => {
          if (message.type() === 'error') {
            consoleErrors.push(`${message.text()} (${message.location().url})`);
          }
        });

        for await (const { name } of visitScreens(phone, SCREENS_BY_LOGIN[login], dataSet)) {
          expect.soft(await listOverflowingElements(phone), `${name}: overflow`).toEqual([]);
          expect.soft(await listSeriousViolations(phone), `${name}: axe`).toEqual([]);
          expect.soft(consoleErrors.splice(0), `${name}: console`).toEqual([]);
        }
      });
    }
  });
}
