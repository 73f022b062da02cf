import { getButton, getSpokenUtterances, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { LANGUAGE_NAMES, LANGUAGES, readMessages } from './support/languages';
import { expireToast, openPath } from './support/navigation';

async function startSessionWithVoice(page, language: string) {
  await openPath(page, '/settings/voice-language');
  await page.getByRole('radio', { name: LANGUAGE_NAMES[language], exact: true }).press('Enter');
  await page.evaluate(() => (window.spokenUtterances = []));
  await openPath(page, '/start');
}

async function endSession(page, interfaceLanguage: string) {
  const { player } = readMessages(interfaceLanguage);
  await getButton(page, player.stop).press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: player.endSession }).press('Enter');
  await expect(page).not.toHaveURL(/player/);
}

async function expectAnnouncement(page, language: string, exerciseId: string) {
  const { title, instruction } = readMessages(language).exercises[exerciseId];
  const findUtterance = async () =>
    (await getSpokenUtterances(page)).find(({ text }) => text.includes(instruction));
  await expect
    .poll(findUtterance, { intervals: [20] })
    .toMatchObject({ lang: language, text: expect.stringContaining(title) });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByTestId('today-recommended').click();
  await expect(page.getByTestId('today-start')).toBeVisible();
});

test.describe('with every voice installed', () => {
  test.use({ voices: { tags: [...LANGUAGES] } });

  test("a session speaks each language's name and instruction with its tag", async ({ page }) => {
    for (const language of LANGUAGES) {
      await startSessionWithVoice(page, language);
      await expectAnnouncement(page, language, 'shoulderRoll');
      await expect(page.getByRole('alert')).toHaveCount(0);
      await endSession(page, 'en');
    }
  });
});

for (const [deviceLanguage, missingLanguages] of [
  ['de', LANGUAGES.filter((language) => language !== 'de')],
  ['fr', ['de']],
]) {
  test.describe(`with the device language "${deviceLanguage}" as the only voice`, () => {
    test.use({ locale: deviceLanguage, voices: { tags: [deviceLanguage] } });

    test("a session speaks the device language's text, with one toast", async ({ page }) => {
      for (const language of missingLanguages) {
        await startSessionWithVoice(page, language);
        await expectAnnouncement(page, deviceLanguage, 'shoulderRoll');
        await expect(page.getByRole('alert')).toContainText(LANGUAGE_NAMES[language]);

        await expireToast(page);
        await getButton(page, readMessages(deviceLanguage).player.skip).press('Enter');
        await expectAnnouncement(page, deviceLanguage, 'neckTurn');
        expect(await page.getByRole('alert').count()).toBe(0);
        await endSession(page, deviceLanguage);
      }
    });
  });
}
