let recordCount = 0;

function createEntityFields() {
  recordCount += 1;
  return { id: `record-${recordCount}`, createdAt: 1_700_000_000_000, updatedAt: 1_700_000_000_000 };
}

function createEntryFields() {
  return {
    ...createEntityFields(),
    deletedAt: null,
    categoryId: null,
    isFavorite: false,
    notes: '',
    customFields: [],
  };
}

export function createLogin(overrides = {}) {
  return {
    ...createEntryFields(),
    type: 'login',
    title: 'Example',
    username: 'user@example.com',
    password: 'tK7#vq2Rm!xW9pLd',
    url: 'https://example.com',
    otpAccountId: null,
    passwordHistory: [],
    ...overrides,
  };
}

export function createCard(overrides = {}) {
  return {
    ...createEntryFields(),
    type: 'card',
    title: 'Everyday card',
    holder: 'Card Holder',
    number: '4242424242424242',
    expiryMonth: 8,
    expiryYear: 2039,
    securityCode: '123',
    brand: 'Visa',
    ...overrides,
  };
}

export function createIdentity(overrides = {}) {
  return {
    ...createEntryFields(),
    type: 'identity',
    title: 'Passport',
    documentType: 'passport',
    fullName: 'Document Holder',
    documentNumber: 'X1234567',
    issuer: 'Passport Office',
    expiryDate: '2039-04-12',
    ...overrides,
  };
}

export function createOtpAccount(overrides = {}) {
  return {
    ...createEntityFields(),
    deletedAt: null,
    issuer: 'Example',
    label: 'user@example.com',
    secret: 'JBSWY3DPEHPK3PXP',
    algorithm: 'SHA1',
    digits: 6,
    period: 30,
    sortOrder: 0,
    ...overrides,
  };
}

export function createDocument(text) {
  return { type: 'doc', content: [{ type: 'paragraph', content: [{ type: 'text', text }] }] };
}

export function createNote({ text = 'Body text', ...overrides } = {}) {
  return {
    ...createEntityFields(),
    deletedAt: null,
    title: 'Note',
    folderId: null,
    color: 'none',
    isPinned: false,
    lock: { mode: 'none' },
    body: { content: { document: createDocument(text), media: [] } },
    ...overrides,
  };
}

export function createFolder(overrides = {}) {
  return { ...createEntityFields(), name: 'Folder', sortOrder: 0, ...overrides };
}

export function createTask(overrides = {}) {
  return {
    ...createEntityFields(),
    deletedAt: null,
    title: 'Task',
    details: '',
    noteId: null,
    dueAt: null,
    reminderOffsetMinutes: null,
    repeat: 'none',
    completedAt: null,
    ...overrides,
  };
}

export function putRecords(store, type, records) {
  return store.transact((transaction) => records.forEach((record) => transaction.putRecord(type, record)));
}
