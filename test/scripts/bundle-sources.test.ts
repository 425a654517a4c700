import { expect, test } from 'vitest';
import { findForbiddenSources } from '../../scripts/bundle-sources.ts';

function buildSourceMap(source) {
  return { sections: ['apps/mobile/index.js', source].map((file) => ({ map: { sources: [`/repository/${file}`] } })) };
}

test.each([
  'apps/mobile/dev/fakes/fake-network.ts',
  'apps/mobile/test/support/test-device.ts',
  'test/support/test-fleet.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', (source) => {
  expect(findForbiddenSources(buildSourceMap(source), '/repository')).toEqual([source]);
});

test('accepts application source', () => {
  expect(findForbiddenSources(buildSourceMap('apps/mobile/src/App.tsx'), '/repository')).toEqual([]);
});

test('refuses a source map without the entry point', () => {
  expect(() => findForbiddenSources({}, '/repository')).toThrow('does not list apps/mobile/index.js');
});
