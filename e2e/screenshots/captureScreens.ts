import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createInstance, type i18n } from 'i18next';

import { resources } from '@/locales';
import type { Language } from '@/types/i18n';

import { PROJECT_DIRECTORY } from '../support/environment';
import { expect, test } from '../support/test';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** Rules about a web page's structure or keyboard, which a phone screen does not have. */
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'document-title',
  'meta-viewport',
  'scrollable-region-focusable',
];
/** Chromium logs every failed request, and the error and offline states cause them on purpose. */
const NETWORK_ERROR = /^(Failed to load resource|WebSocket connection to)/;

type ColorScheme = 'light' | 'dark';

interface ScenarioContext {
  page: Page;
  language: Language;
  /** `getT('messages')` is that namespace's `t` in the variant's language, for locators. */
  getT: <Namespace extends keyof typeof resources.en>(
    namespace: Namespace,
  ) => ReturnType<typeof createTranslator<Namespace>>;
  /** Saves and checks an additional screenshot on the way to the scenario's final state. */
  capture: (name: string) => Promise<void>;
}

/** Brings the app to a state, and waits until that state is visible. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

function createTranslator<Namespace extends keyof typeof resources.en>(
  language: Language,
  namespace: Namespace,
) {
  const instance: i18n = createInstance();
  void instance.init({ resources, initAsync: false, interpolation: { escapeValue: false } });
  return instance.getFixedT(language, namespace);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page to merge the results of frames, and the app has none.
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}

async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The app receives the change in the next frame, and paints it in the one after.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function saveScreenshot(page: Page, name: string, colorScheme: ColorScheme): Promise<void> {
  const variant = `${colorScheme}-${test.info().project.name}-${page.viewportSize()?.width}`;
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', `${name}.${variant}.jpg`),
    quality: 92,
    animations: 'disabled',
  });
}

/** Saves both schemes at both sizes without a reload, and ends in the initial scheme and size. */
async function captureVariants(page: Page, name: string): Promise<void> {
  // Axe takes long enough for animations and layout to end, so it precedes each size's screenshots.
  await checkAccessibility(page, name);
  await saveScreenshot(page, name, 'light');
  await setColorScheme(page, 'dark');
  await saveScreenshot(page, name, 'dark');

  await page.setViewportSize(LARGE_VIEWPORT);
  await checkAccessibility(page, name);
  await saveScreenshot(page, name, 'dark');
  await setColorScheme(page, 'light');
  await saveScreenshot(page, name, 'light');
  await page.setViewportSize(SMALL_VIEWPORT);
}

/** Writes `screenshots/<feature>/<scenario>.<variant>.jpg`; fails on axe or console errors. */
export function captureScreens(feature: string, scenarios: Record<string, Scenario>): void {
  test.use({ viewport: SMALL_VIEWPORT, colorScheme: 'light' });

  for (const [name, scenario] of Object.entries(scenarios)) {
    test(`${feature}/${name}`, async ({ page, locale }) => {
      const consoleErrors: string[] = [];
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR.test(message.text())) {
          consoleErrors.push(message.text());
        }
      });
      const language = locale?.startsWith('tr') ? 'tr' : 'en';
      const capture = (screenshotName: string) =>
        captureVariants(page, `${feature}/${screenshotName}`);

      await scenario({
        page,
        language,
        capture,
        getT: (namespace) => createTranslator(language, namespace),
      });

      await capture(name);
      expect(consoleErrors).toEqual([]);
    });
  }
}
