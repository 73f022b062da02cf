import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { waitForLayout } from './support/navigation';
import { collectFaults, FLOW_NAMES } from './support/screenFlows';

async function findViolations(page) {
  const descriptions = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    // Legacy mode saves a blank page per run, which only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    for (const { id, nodes } of violations) {
      descriptions.push(`${colorScheme} ${id}: ${nodes[0].html}`);
    }
  }
  return descriptions;
}

for (const flowName of FLOW_NAMES) {
  test(`axe finds no violation, light or dark, in ${flowName}`, async ({ page }) => {
    expect(await collectFaults(page, flowName, findViolations)).toEqual([]);
  });
}
