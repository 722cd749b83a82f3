import { dependencies } from '../../../../package.json';
import { packages } from './licences.json';

test('`npm run licences` was run for every production dependency', () => {
  const listedNames = new Set(packages.map(({ id }) => id));
  expect(Object.keys(dependencies).filter((name) => !listedNames.has(name))).toEqual([]);
});
