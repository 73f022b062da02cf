import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PACKAGE_ROOT = path.join(PROJECT_ROOT, 'node_modules/expo-widgets');

function listMatches(filePath, pattern) {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map((match) => match[1]);
}

/** The widget extension draws nothing for any other node type. */
export const SUPPORTED_NODE_TYPES = listMatches(
  path.join(PACKAGE_ROOT, 'ios/Widgets/DynamicView.swift'),
  /case "(.+)":/g,
);

export const SUPPORTED_MODIFIERS = [
  path.join(PROJECT_ROOT, 'node_modules/@expo/ui/ios/Modifiers/ViewModifierRegistry.swift'),
  path.join(PACKAGE_ROOT, 'ios/Widgets/WidgetModifiers.swift'),
].flatMap((filePath) => listMatches(filePath, /register\("(\w+)"/g));

/** Builds the JavaScript runtime that the widget extension embeds, and returns its renderer. */
export function buildWidgetRuntime() {
  execFileSync(process.execPath, [path.join(PACKAGE_ROOT, 'scripts/build-bundle.mjs')], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const context = vm.createContext({});
  vm.runInContext(
    readFileSync(path.join(PACKAGE_ROOT, 'bundle/build/ExpoWidgets.bundle'), 'utf8'),
    context,
  );
  return function renderLayout(layoutSource, props, environment) {
    context.__expoWidgetLayout = vm.runInContext(`(${layoutSource})`, context);
    const tree = context.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment);
    return JSON.parse(JSON.stringify(tree));
  };
}

export function listNodes(node) {
  if (!node?.type) return [];
  return [node, ...[node.props.children].flat(Infinity).flatMap(listNodes)];
}
