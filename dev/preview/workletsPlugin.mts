import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { transformSync } from '@babel/core';
import type { Plugin } from 'vite';

import packageJson from '../../package.json' with { type: 'json' };

const WORKLET_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|reorderable-list)|@gorhom\/bottom-sheet)\//;
const WORKLET_IMPORT = /react-native-(reanimated|worklets|gesture-handler)|'worklet'/;

function compileWorklets(code: string, filename: string): string {
  const result = transformSync(code, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: ['react-native-worklets/plugin'],
  });
  return result?.code ?? code;
}

/**
 * Runs the Babel plugin that Metro runs, which finds the dependencies of each animation. Its
 * output is cached, because it would otherwise take nine tenths of a build.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  mkdirSync(cacheDirectory, { recursive: true });
  const pluginVersion = packageJson.dependencies['react-native-worklets'];
  return {
    name: 'worklets',
    enforce: 'pre',
    transform(code, filename) {
      const isLibraryCode = WORKLET_LIBRARY.test(filename) && filename.endsWith('.js');
      const isAppCode = /\.tsx?$/.test(filename) && WORKLET_IMPORT.test(code);
      if (!isLibraryCode && !isAppCode) {
        return null;
      }
      const hash = createHash('sha256').update(pluginVersion).update(code).digest('hex');
      const cachePath = `${cacheDirectory}/${hash}`;
      if (!existsSync(cachePath)) {
        writeFileSync(cachePath, compileWorklets(code, filename));
      }
      return { code: readFileSync(cachePath, 'utf8'), map: null };
    },
  };
}
