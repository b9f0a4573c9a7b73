/** Renders serialized `'widget'` layouts in the JavaScript runtime that expo-widgets ships. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

export interface WidgetNode {
  type: string;
  props: { text?: string; children?: unknown; modifiers?: Record<string, unknown>[] };
}

export function loadWidgetRuntime(platform: string) {
  const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daohang-widgets-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  const script = path.join(packageDirectory, 'scripts/build-bundle.mjs');
  const context = vm.createContext({});
  try {
    execFileSync(process.execPath, [script, path.join(__dirname, '..'), platform, bundlePath], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
    vm.runInContext(readFileSync(bundlePath, 'utf8'), context);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  return (layout: unknown, props: object, environment: object): WidgetNode => {
    vm.runInContext(`globalThis.__expoWidgetLayout = (${layout})`, context);
    const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
    return JSON.parse(vm.runInContext(`JSON.stringify(${call})`, context));
  };
}

/** The texts of a rendered tree, in reading order. */
export function listTexts(node: unknown): string[] {
  if (Array.isArray(node)) return node.flatMap(listTexts);
  const props = (node as WidgetNode | null)?.props;
  if (!props) return [];
  return props.text === undefined ? listTexts(props.children) : [props.text];
}
