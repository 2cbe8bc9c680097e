import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';
import { build, transform } from 'esbuild';

const WIDGETS_DIRECTORY = dirname(require.resolve('expo-widgets/package.json'));
const EXPO_UI_DIRECTORY = dirname(require.resolve('@expo/ui/package.json'));

/** The module replacements of expo-widgets' own Metro configuration. Other React Native packages are empty. */
const STUB_FILES = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

const stubPlugin = {
  name: 'expo-widgets-stubs',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^(expo|react)/ }, ({ path }) =>
      STUB_FILES[path]
        ? { path: join(WIDGETS_DIRECTORY, 'bundle', STUB_FILES[path]) }
        : { path, namespace: 'empty' },
    );
    onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {};' }));
    // The stubs omit exports that no widget calls. Metro allows that; esbuild allows it only in CommonJS.
    onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => {
      const { code } = await transform(readFileSync(path, 'utf8'), { loader: 'ts', format: 'cjs' });
      return { contents: code };
    });
  },
};

/** Returns the JavaScript that the iOS widget extension loads before it evaluates a layout. */
export async function bundleWidgetRuntime() {
  const { outputFiles } = await build({
    entryPoints: [join(WIDGETS_DIRECTORY, 'bundle/index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    define: { __DEV__: 'false' },
    plugins: [stubPlugin],
  });
  return outputFiles[0].text;
}

/** Returns the string into which Metro's Babel preset compiles the layout `layoutName`. */
function compileLayout(layoutName: string, envName: 'development' | 'production') {
  const { code } = transformFileSync(join(__dirname, `../../src/widgets/ios/${layoutName}.tsx`), {
    envName,
    caller: {
      name: 'metro',
      bundler: 'metro',
      platform: 'ios',
      engine: 'hermes',
      isDev: envName === 'development',
    },
  });
  const exports = {};
  runInNewContext(code, { exports, require: () => ({}) });
  return exports[layoutName];
}

/** Returns a function that evaluates a layout as the extension does: in a context that has only the runtime. */
export function loadLayout(runtimeCode: string, layoutName: string, envName: 'development' | 'production') {
  const context = createContext();
  runInContext(runtimeCode, context);
  context.__expoWidgetLayout = runInContext(`(${compileLayout(layoutName, envName)})`, context);
  return (props, environment) => JSON.parse(JSON.stringify(context.__expoWidgetRender(props, environment)));
}

function listMatches(path: string, pattern: RegExp) {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, name]) => name);
}

const SUPPORTED_NAMES = new Set([
  ...listMatches(join(WIDGETS_DIRECTORY, 'ios/Widgets/DynamicView.swift'), /case "([\w.]+)"/g),
  ...listMatches(join(WIDGETS_DIRECTORY, 'ios/Widgets/WidgetModifiers.swift'), /register\("(\w+)"\)/g),
  ...listMatches(join(EXPO_UI_DIRECTORY, 'ios/Modifiers/ViewModifierRegistry.swift'), /register\("(\w+)"\)/g),
]);

/** Returns `tree` and its descendants, depth first. */
export function listNodes(tree) {
  if (Array.isArray(tree)) return tree.flatMap(listNodes);
  return tree?.type ? [tree, ...listNodes(tree.props.children)] : [];
}

/** Returns the views and modifiers in `tree` that the extension's Swift code does not implement. */
export function listUnsupportedNames(tree) {
  return listNodes(tree)
    .flatMap(({ type, props }) => [type, ...(props.modifiers ?? []).map((modifier) => modifier.$type)])
    .filter((name) => !SUPPORTED_NAMES.has(name));
}

export function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text ?? props.title ?? []);
}
