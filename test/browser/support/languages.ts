import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { waitForLayout } from './navigation';
import { LANGUAGES } from '../../../src/domain/language';

export { LANGUAGES };
export { LANGUAGE_NAMES } from '../../../src/i18n/languageNames';

export function readMessages(language: string) {
  const readFile = (name: string) =>
    JSON.parse(readFileSync(`src/i18n/locales/${language}/${name}.json`, 'utf8'));
  return { ...readFile('content'), ...readFile('interface'), surfaces: readFile('surfaces') };
}

/** Changes the device language and returns to the app, which keeps its screen and its state. */
export async function setDeviceLanguage(page: Page, language: string) {
  await page.evaluate(async (tag) => {
    const root = document.documentElement;
    if (root.lang === tag) return;
    const isApplied = new Promise((resolve) => {
      const observer = new MutationObserver(() => resolve(observer.disconnect()));
      observer.observe(root, { attributeFilter: ['lang'] });
    });
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    await isApplied;
  }, language);
  await waitForLayout(page);
}

/** Runs `findFaults` on the current screen in each of `languages`, and ends in English. */
export async function collectInEachLanguage(
  page: Page,
  findFaults: (language: string) => Promise<string[]>,
  languages: readonly string[] = LANGUAGES,
) {
  const faults = [];
  for (const language of [...languages.filter((tag) => tag !== 'en'), 'en']) {
    await setDeviceLanguage(page, language);
    faults.push(...(await findFaults(language)).map((fault) => `${language} ${fault}`));
  }
  return faults;
}
