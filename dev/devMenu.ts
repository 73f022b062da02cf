import { registerDevMenuItems } from 'expo-dev-client';

export function registerDevPanelOpener(openDevPanel: () => void): void {
  void registerDevMenuItems([{ name: 'Dev panel', callback: openDevPanel, shouldCollapse: true }]);
}
