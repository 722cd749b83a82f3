import { act, screen, waitFor } from '@testing-library/react-native';

import { createLogin, createNote, createOtpAccount, createTask, putRecords } from '../../../test/records';
import { fillField, pressControl, renderUnlockedApp } from '../../../test/renderApp';
import { MASTER_PASSWORD } from '../../../test/testVault';
import { entryType } from '../../core/entries/entry';
import { noteType } from '../../core/notes/note';
import { NoteSearch } from '../../core/notes/noteSearch';
import { lockCodesSetting } from '../../core/otp/codesGate';
import { otpAccountType } from '../../core/otp/otpAccount';
import { saveSetting } from '../../core/storage/settings';
import { taskType } from '../../core/tasks/task';

const TYPES = [noteType, entryType, otpAccountType, taskType];

/** One item of each kind, all with the id `item` and a title that contains "Porto". */
function renderWithItems(href, { isTrashed = false, locksCodes = false } = {}) {
  return renderUnlockedApp({
    href,
    async populate({ store }, ports) {
      const fields = { id: 'item', deletedAt: isTrashed ? ports.clock.getCurrentTimeMs() : null };
      const customFields = [{ name: 'PIN', value: 'hiddenvalue', isHidden: true }];
      await putRecords(store, noteType, [createNote({ ...fields, title: 'Porto trip', text: 'Buy tiles' })]);
      await putRecords(store, entryType, [
        createLogin({ ...fields, title: 'Porto metro', password: 'secretvalue', customFields }),
      ]);
      await putRecords(store, otpAccountType, [createOtpAccount({ ...fields, issuer: 'Porto bank' })]);
      await putRecords(store, taskType, [createTask({ ...fields, title: 'Porto flat' })]);
      await saveSetting(store, lockCodesSetting, locksCodes);
    },
  });
}

async function openCodesGate() {
  await pressControl(/Codes are locked/);
  await fillField('Master password', MASTER_PASSWORD);
  await pressControl('Continue');
}

describe('search', () => {
  async function searchEverything(vault, query) {
    await fillField('Search everything', query);
    await act(() => vault.getService(NoteSearch).loadBodies());
    await waitFor(() => expect(screen.queryByText('Searching notes…')).toBeNull());
  }

  function getHighlightedTexts() {
    return screen.queryAllByTestId('search-match').map(({ props }) => props.children);
  }

  test('highlights the match in all four kinds', async () => {
    const { vault } = await renderWithItems('/search');
    await searchEverything(vault, 'porto');
    expect(getHighlightedTexts()).toEqual(['Porto', 'Porto', 'Porto', 'Porto']);
  });

  test('finds the text of a note', async () => {
    const { vault } = await renderWithItems('/search');
    await searchEverything(vault, 'tiles');
    expect(screen.getByRole('button', { name: 'Porto trip, Buy tiles' })).toBeOnTheScreen();
  });

  test.each(['secretvalue', 'hiddenvalue', 'JBSWY3DPEHPK3PXP'])(
    'does not match the secret %s',
    async (query) => {
      const { vault } = await renderWithItems('/search');
      await searchEverything(vault, query);
      expect(screen.getByText('Nothing found')).toBeOnTheScreen();
    },
  );

  test('excludes the trash', async () => {
    const { vault } = await renderWithItems('/search', { isTrashed: true });
    await searchEverything(vault, 'porto');
    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  test('shows an entry that is saved while the results are open', async () => {
    const { vault, store } = await renderWithItems('/search');
    await searchEverything(vault, 'braga');
    await act(() => putRecords(store, entryType, [createLogin({ title: 'Braga' })]));
    expect(getHighlightedTexts()).toEqual(['Braga']);
  });

  test('lists locked codes only after authentication', async () => {
    const { vault } = await renderWithItems('/search', { locksCodes: true });
    await searchEverything(vault, 'bank');
    expect(screen.queryByText('Porto bank')).toBeNull();
    await openCodesGate();
    expect(await screen.findByText('Porto bank')).toBeOnTheScreen();
  });
});

describe('trash', () => {
  function getRemainingTypes(store) {
    return TYPES.filter((type) => store.getSummary(type, 'item')).map(({ name }) => name);
  }

  test.each([
    ['Porto trip', noteType],
    ['Porto metro', entryType],
    ['Porto bank', otpAccountType],
    ['Porto flat', taskType],
  ])('restores %s', async (title, type) => {
    const { store } = await renderWithItems('/trash', { isTrashed: true });
    await pressControl(`Restore, ${title}`);
    await screen.findByText('Restored');
    expect(TYPES.filter((candidate) => store.getSummary(candidate, 'item').deletedAt === null)).toEqual([
      type,
    ]);
  });

  test('deletes one item for good after a confirmation', async () => {
    const { store } = await renderWithItems('/trash', { isTrashed: true });
    await pressControl('Porto trip, 30 days left');
    await pressControl('Delete for good');
    await screen.findByText('Delete “Porto trip”?');
    expect(getRemainingTypes(store)).toContain('note');
    await pressControl('Delete for good');
    await waitFor(() => expect(getRemainingTypes(store)).toEqual(['entry', 'otpAccount', 'task']));
  });

  test.each([
    ['everything', '/trash', false, []],
    ['only the filtered kind', '/trash?kind=entry', false, ['note', 'otpAccount', 'task']],
    ['everything but locked codes', '/trash', true, ['otpAccount']],
  ])('Empty deletes %s', async (_, href, locksCodes, expectedTypes) => {
    const { store } = await renderWithItems(href, { isTrashed: true, locksCodes });
    await pressControl('Empty');
    await pressControl('Delete for good');
    await waitFor(() => expect(getRemainingTypes(store)).toEqual(expectedTypes));
  });

  test('the All chip removes the filter', async () => {
    await renderWithItems('/trash?kind=entry', { isTrashed: true });
    await pressControl('All');
    expect(await screen.findByText('Porto trip')).toBeOnTheScreen();
  });

  test('lists locked codes only after authentication', async () => {
    await renderWithItems('/trash?kind=otpAccount', { isTrashed: true, locksCodes: true });
    await screen.findByText('Codes are locked');
    expect(screen.queryByText('Porto bank')).toBeNull();
    await openCodesGate();
    expect(await screen.findByText('Porto bank')).toBeOnTheScreen();
  });
});
