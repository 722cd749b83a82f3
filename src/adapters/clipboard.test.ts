import { getStringAsync } from 'expo-clipboard';

import { secureNotesModule } from '../../modules/secure-notes';
import { createClipboardAdapter } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('../../modules/secure-notes', () => ({
  secureNotesModule: { copySecret: jest.fn(), clearClipboard: jest.fn() },
}));

const clipboard = createClipboardAdapter();

test('hands the text and its expiry to the native module', async () => {
  await clipboard.copySecret(' secret\n', 30_000);
  expect(secureNotesModule.copySecret).toHaveBeenCalledWith(' secret\n', 30_000);
});

test('rejects when the native copy fails', async () => {
  secureNotesModule.copySecret.mockRejectedValueOnce(new Error('unavailable'));
  await expect(clipboard.copySecret('secret', 30_000)).rejects.toThrow('unavailable');
});

test('clears through the native module', async () => {
  await clipboard.clearClipboard();
  expect(secureNotesModule.clearClipboard).toHaveBeenCalledTimes(1);
});

test('reads through expo-clipboard', async () => {
  getStringAsync.mockResolvedValueOnce('pasted');
  expect(await clipboard.readText()).toBe('pasted');
});
