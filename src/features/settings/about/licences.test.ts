import { dependencies } from '../../../../package.json';
import { packages } from './licences.json';

const listedNames = packages.map(({ id }) => id);

test('`npm run licences` was run for every production dependency', () => {
  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});

test('lists the native libraries and the editor, which are not in the main bundle', () => {
  expect(listedNames).toEqual(expect.arrayContaining(['OpenSSL', 'SQLite', 'prosemirror-view']));
});

test.each(['@babel/core', '@expo/config-plugins', 'terser'])('omits the build tool %s', (name) => {
  expect(listedNames).not.toContain(name);
});
