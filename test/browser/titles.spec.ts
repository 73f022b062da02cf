import { openApp, runDevAction, startGentleStart } from './support/app';
import { expect, test } from './support/fixtures';
import { collectInEachLanguage, readMessages } from './support/languages';
import { findLayoutFaults } from './support/layoutFaults';
import { openPath, waitForScreen } from './support/navigation';

const listExerciseTitles = ({ exercises }) => Object.values(exercises).map(({ title }) => title);

const listSessions = ({ programs }) =>
  Object.entries(programs).flatMap(([id, program]) =>
    Object.values(program.days ?? [program.title]).map((title, index) => ({
      title,
      path: `/programs/${id}/${index + 1}`,
    })),
  );

const getMaxWordLength = (text) => Math.max(...text.split(/[ -]/).map(({ length }) => length));

const listRingTexts = ({ coach, player }) => [
  ...Object.values(player.status),
  player.switchSides,
  coach.inhale,
  coach.exhale,
];

/** A screen shows few of the texts that can appear in `target`, so this puts all of them there. */
async function expectWholeWords(target, listTexts) {
  const page = target.page();
  const element = await target.filter({ visible: true }).first().elementHandle();
  const faults = await collectInEachLanguage(page, async (language) => {
    const text = listTexts(readMessages(language)).join(' ');
    await element.evaluate(({ firstChild }, data) => void (firstChild.data = data), text);
    return page.evaluate(findLayoutFaults);
  });
  expect
    .soft(
      faults.filter((fault) => fault.includes('broken word')),
      String(target),
    )
    .toEqual([]);
}

// At 360, posters and type are larger, so some titles have less room than at 320.
for (const viewport of [
  { width: 320, height: 568 },
  { width: 360, height: 740 },
]) {
  test.describe(`at ${viewport.width} points, no language breaks a word`, () => {
    test.use({ viewport });

    test('of an exercise title in the catalog or the editor', async ({ page }) => {
      await openApp(page, '/exercises');
      await page.getByRole('searchbox').fill('Shoulder roll');
      await page.getByRole('checkbox').first().click();
      await page.getByRole('searchbox').clear();
      await expectWholeWords(page.getByText('Shoulder roll'), listExerciseTitles);
      await openPath(page, '/quick');
      await expectWholeWords(page.getByTestId('editor-item-title'), listExerciseTitles);
    });

    test('of an exercise title or the ring text in the Player', async ({ page }) => {
      await openApp(page);
      // An utterance that never ends keeps the Listen icon beside the ring text.
      await page.evaluate(
        () => void (speechSynthesis.speak = () => (speechSynthesis.speaking = true)),
      );
      await startGentleStart(page);
      await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
      await expectWholeWords(page.getByTestId('player-status'), listRingTexts);
      await expectWholeWords(page.getByTestId('player-name'), listExerciseTitles);
    });

    test('of a session title in its program', async ({ page }) => {
      await openApp(page, '/programs/gentleStart');
      await runDevAction(page, 'Jump to the last free day');
      await expectWholeWords(page.getByText('A touch of strength'), (messages) =>
        listSessions(messages).map(({ title }) => title),
      );
    });

    // The hero card's layout depends on its title, so this opens real previews.
    test('in the preview of the session whose title has the longest word', async ({ page }) => {
      await openApp(page);
      const faults = await collectInEachLanguage(page, async (language) => {
        const [{ path, title }] = listSessions(readMessages(language)).sort(
          (first, second) => getMaxWordLength(second.title) - getMaxWordLength(first.title),
        );
        await openPath(page, path);
        await waitForScreen(page, title);
        return page.evaluate(findLayoutFaults);
      });
      expect(faults).toEqual([]);
    });
  });
}
