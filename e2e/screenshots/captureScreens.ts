import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createInstance, type i18n } from 'i18next';

import { resources } from '@/locales';
import type { Language } from '@/types/i18n';

import { PROJECT_DIRECTORY } from '../support/environment';
import { expect, test } from '../support/test';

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
type Scenario = (context: ScenarioContext) => Promise<void>;

function createTranslator<Namespace extends keyof typeof resources.en>(
  language: Language,
  namespace: Namespace,
) {
  const instance: i18n = createInstance();
  void instance.init({ resources, initAsync: false, interpolation: { escapeValue: false } });
  return instance.getFixedT(language, namespace);
}

async function capturePage(page: Page, feature: string, name: string): Promise<void> {
  // Axe takes long enough for entering animations to end, so it runs before the screenshot.
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const fileName = `${name}.${test.info().project.name}.png`;
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', feature, fileName),
    animations: 'disabled',
  });
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}

/** Writes `screenshots/<feature>/<scenario>.<variant>.png`; fails on axe or console errors. */
export function captureScreens(feature: string, scenarios: Record<string, Scenario>): void {
  for (const [name, scenario] of Object.entries(scenarios)) {
    test(`${feature}/${name}`, async ({ page, locale }) => {
      const consoleErrors: string[] = [];
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR.test(message.text())) {
          consoleErrors.push(message.text());
        }
      });
      const language = locale?.startsWith('tr') ? 'tr' : 'en';
      const capture = (screenshotName: string) => capturePage(page, feature, screenshotName);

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
