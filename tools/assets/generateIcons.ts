import { chromium } from '@playwright/test';

import { findChromium } from '../findChromium';
import { createLogoSvg, type LogoOptions } from './logo';
import { writeAsset } from './writeAsset';

const LIME = '#9FE870';
const FOREST = '#163300';
const WHITE = '#FFFFFF';

/** Keeps the logo inside the central 66 of 108 dp, which no Android launcher mask crops. */
const ADAPTIVE_SCALE = 0.68;

const ICONS: Record<string, LogoOptions> = {
  icon: { pixelSize: 1024, scale: 1.02, color: LIME, backgroundColor: FOREST },
  'adaptive-foreground': { pixelSize: 1024, scale: ADAPTIVE_SCALE, color: LIME },
  'adaptive-monochrome': { pixelSize: 1024, scale: ADAPTIVE_SCALE, color: WHITE },
  splash: { pixelSize: 1024, scale: 1, color: LIME },
  favicon: {
    pixelSize: 96,
    scale: 1.15,
    color: LIME,
    backgroundColor: FOREST,
    cornerRadiusPercent: 22,
  },
  notification: { pixelSize: 96, scale: 1.3, color: WHITE },
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const [name, options] of Object.entries(ICONS)) {
      await page.setContent(createLogoSvg(options));
      const png = await page.locator('svg').screenshot({ omitBackground: true });
      writeAsset(`icons/${name}.png`, png);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
