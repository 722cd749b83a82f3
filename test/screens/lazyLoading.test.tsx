import { screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { renderApp } from '../renderApp';
import { createTestVault } from '../testVault';

const LAZY_MODULES = [
  {
    name: 'the editor',
    pathPattern: /@tiptap|prosemirror/,
    loadModule: () => import('@tiptap/pm/model'),
  },
  {
    name: 'the importers',
    pathPattern:
      /core\/import\/(importers|parseFile|keepass\/)|node_modules\/(papaparse|htmlparser2|markdown-it|yaml)\//,
    loadModule: () => import('papaparse'),
  },
  {
    name: 'the strength dictionary',
    pathPattern: /@zxcvbn-ts|passwords\/wordLists\//,
    loadModule: () => import('@zxcvbn-ts/core'),
  },
  {
    name: 'other languages',
    pathPattern: /i18n\/locales\/(?!en\.json)/,
    loadModule: () => import('../../src/i18n/locales/de.json'),
  },
];

let launchModulePaths;

beforeAll(async () => {
  const { ports } = await createTestVault();
  await renderApp(ports);
  await screen.findByLabelText('Master password');
  // The phone's entry point imports the editor, and the router may evaluate any route.
  await import('../../src/features/notes/editor/RichTextEditor');
  const routeContext = getMockContext('src/app');
  routeContext.keys().forEach((key) => routeContext(key));
  launchModulePaths = Object.keys(require.cache);
});

describe.each(LAZY_MODULES)('$name', ({ pathPattern, loadModule }) => {
  const filterPaths = (paths) => paths.filter((path) => pathPattern.test(path));

  test('no module is evaluated at launch', () => {
    expect(filterPaths(launchModulePaths)).toEqual([]);
  });

  test('an evaluated module is detected', async () => {
    await loadModule();
    expect(filterPaths(Object.keys(require.cache))).not.toEqual([]);
  });
});
