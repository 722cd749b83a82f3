import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { populateLargeVault } from '../../dev/sampleVault/largeVault';
import { PasswordAuditService } from '../../src/core/audit/passwordAuditService';
import { entryType } from '../../src/core/entries/entry';
import { noteType } from '../../src/core/notes/note';
import { NoteSearch } from '../../src/core/notes/noteSearch';
import { otpAccountType } from '../../src/core/otp/otpAccount';
import { taskType } from '../../src/core/tasks/task';
import * as touchableModule from '../../src/ui/Touchable';
import { findControl } from './accessibilityTree';
import { setUpStoredVault } from './storedVault';

/** A few screens of rows, however many records there are. */
const MAX_MOUNTED_ROW_COUNT = 40;
const IDLE_DURATION_MS = 200;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** No code expires within a second of this time, and no seeded task falls due within a minute. */
const START_TIME_MS = Date.UTC(2027, 0, 10, 12, 5, 10);

const LISTS = [
  { tab: 'Notes', searchLabel: 'Search notes', type: noteType, nameField: 'title', tickMs: MINUTE_MS },
  {
    tab: 'Passwords',
    searchLabel: 'Search passwords',
    type: entryType,
    nameField: 'title',
    tickMs: MINUTE_MS,
  },
  {
    tab: 'Authenticator',
    searchLabel: 'Search codes',
    type: otpAccountType,
    nameField: 'issuer',
    tickMs: 1000,
  },
  { tab: 'Tasks', searchLabel: 'Search tasks', type: taskType, nameField: 'title', tickMs: MINUTE_MS },
];

// Scoring 10,000 passwords takes longer than these tests, and only the list's header shows the result.
jest.spyOn(PasswordAuditService.prototype, 'auditEntries').mockResolvedValue(undefined);
const touchableSpy = jest.spyOn(touchableModule, 'Touchable');
const launchApp = setUpStoredVault(populateLargeVault);

/** Each row of a tab has exactly one control with a long press, which renders whenever the row does. */
const isRow = (props) => props.onLongPress !== undefined && props['aria-selected'] === undefined;
const getRowName = ({ label }) => label.split(', ')[0];

function listMountedRows() {
  return screen.UNSAFE_root.findAllByType(touchableSpy)
    .map(({ props }) => props)
    .filter(isRow);
}

/** Waits until no control has rendered for `IDLE_DURATION_MS`. */
async function waitForRenders() {
  let renderCount;
  do {
    renderCount = touchableSpy.mock.calls.length;
    await act(() => new Promise((resolve) => setTimeout(resolve, IDLE_DURATION_MS)));
  } while (touchableSpy.mock.calls.length > renderCount);
}

/** The name of a row for each time that it rendered because of `performAction`. */
async function listRowRenders(performAction) {
  touchableSpy.mockClear();
  await performAction();
  await waitForRenders();
  return touchableSpy.mock.calls
    .map(([props]) => props)
    .filter(isRow)
    .map(getRowName);
}

/**
 * Opens `tab` and records the row renders of a save, two clock changes and two keystrokes. The clock is stopped,
 * so that no code or due time changes by itself.
 */
async function recordRenders({ tab, searchLabel, type, nameField, tickMs }) {
  const { ports, vault } = await launchApp();
  // The first note search adds matches while bodies load, so its render count would depend on timing.
  if (type === noteType) await vault.getService(NoteSearch).loadBodies();
  const clockSpy = jest.spyOn(ports.clock, 'getCurrentTimeMs').mockReturnValue(START_TIME_MS);
  const idsByName = new Map(
    vault.store.getSummaries(type).map((summary) => [summary[nameField], summary.id]),
  );
  const listMountedNames = () =>
    listMountedRows()
      .map(getRowName)
      .filter((name) => idsByName.has(name));

  function advanceClock(durationMs) {
    clockSpy.mockReturnValue(START_TIME_MS + durationMs);
    // The timers of the screens also tick when the app resumes.
    return act(async () => ports.lifecycle.emitState('active'));
  }

  fireEvent.press(await findControl(tab));
  const searchField = await findControl(searchLabel);
  await waitFor(() => expect(listMountedNames()).not.toEqual([]));
  await waitForRenders();
  const mountedNames = listMountedNames();

  const onSave = await listRowRenders(() =>
    vault.store.transact((transaction) =>
      transaction.updateRecord(type, idsByName.get(mountedNames[0]), (record) => ({ ...record })),
    ),
  );
  const onTick = await listRowRenders(() => advanceClock(tickMs));
  const onSpace = await listRowRenders(() => fireEvent.changeText(searchField, ' '));
  const onLetter = await listRowRenders(() => fireEvent.changeText(searchField, ' k'));
  const onNextDay = await listRowRenders(() => advanceClock(DAY_MS));
  return { mountedNames, onSave, onTick, onSpace, onLetter, onNextDay };
}

describe.each(LISTS)('$tab', (list) => {
  let renders;

  // One launch serves all tests of a tab, because a launch on the large vault takes seconds.
  beforeAll(async () => {
    renders = await recordRenders(list);
  });

  test('a bounded number of rows is mounted', () => {
    expect(renders.mountedNames.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  test('a save renders only the saved row', () => {
    expect(new Set(renders.onSave)).toEqual(new Set([renders.mountedNames[0]]));
  });

  test('a clock tick renders no row', () => {
    expect(renders.onTick).toEqual([]);
  });

  if (['Authenticator', 'Tasks'].includes(list.tab)) {
    test('a clock change that affects the rows renders them', () => {
      expect(renders.onNextDay).not.toEqual([]);
    });
  }

  test('a keystroke that changes no result renders no row', () => {
    expect(renders.onSpace).toEqual([]);
  });

  test('a keystroke that changes the results renders a bounded number of rows', () => {
    expect(renders.onLetter.length).toBeGreaterThan(0);
    expect(renders.onLetter.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });
});
