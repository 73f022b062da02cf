import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidShortcuts } from './withAndroidShortcuts';
import { withAndroidStrings } from './withAndroidStrings';
import { withIosStrings } from './withIosStrings';
import { withPrivacyDefaults } from './withPrivacyDefaults';

/** Must be first in app.json: mods run in reverse order, and these edit other plugins' output. */
export const withNapewell: ConfigPlugin = (config) =>
  withPlugins(config, [
    withPrivacyDefaults,
    withIosStrings,
    withAndroidStrings,
    withAndroidShortcuts,
  ]);
