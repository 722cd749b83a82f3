import { formatISO } from 'date-fns/formatISO';

import { type Entry, entryType, type Login } from '../../src/core/entries/entry';
import type { UnlockedVault } from '../../src/core/session/unlockedVault';
import type { StandIns } from '../standIns';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERSONAL_EMAIL = 'me@example.com';
const WORK_EMAIL = 'work@example.com';
const REUSED_PASSWORD = 'Harbour-lights-7-Quince';

type LoginRow = [title: string, categoryId: string | null, url: string, username: string, password: string];

const LOGIN_ROWS: LoginRow[] = [
  ['PayPal', 'banking', 'paypal.com', PERSONAL_EMAIL, 'w8$Lq2!zNe5@Yb7^uKc3'],
  ['Instagram', 'social', 'instagram.com', 'coastwalks', 'Jr4%mX9&dPa2*Vt6#hQs'],
  ['Book club forum', 'social', 'books.example.org', 'reader42', 'sunshine1'],
  ['GitHub', 'work', 'https://github.com', WORK_EMAIL, 'tK7#vq2Rm!xW9pLd4$he'],
  ['Figma', 'work', 'figma.com', WORK_EMAIL, 'Zc5!nG8@yRw3$Ek6%bTm'],
  ['Notion', 'work', 'notion.so', WORK_EMAIL, 'unfold-gravity-mossy-tartly-oboe-rerun'],
  ['Etsy', 'shopping', 'etsy.com', PERSONAL_EMAIL, REUSED_PASSWORD],
  ['Google', 'personal', 'accounts.google.com', PERSONAL_EMAIL, 'Fp3^sD7*kUx9!Ma4&gWz'],
  ['Spotify', 'personal', 'spotify.com', PERSONAL_EMAIL, REUSED_PASSWORD],
  ['Électricité', null, 'energy.example.net', '4471 2290', 'Hy6@eB2#tCn8%Lr5!qXv'],
];

function createSampleEntries(currentTimeMs: number): Entry[] {
  function createCommonFields(title: string, categoryId: string | null) {
    return {
      id: `sample-entry-${title.toLowerCase().replace(/\W/g, '-')}`,
      title,
      categoryId,
      isFavorite: false,
      notes: '',
      customFields: [],
      createdAt: currentTimeMs - 400 * DAY_MS,
      updatedAt: currentTimeMs - 4 * DAY_MS,
      deletedAt: null,
    };
  }

  const detailsByTitle: Record<string, Partial<Login>> = {
    GitHub: {
      otpAccountId: 'sample-otp-github',
      notes: 'Security key is in the desk drawer.',
      passwordHistory: [
        { password: 'Vn2$hK8!rTq5@Wd9', replacedAt: currentTimeMs - 4 * DAY_MS },
        { password: 'octopus-garden-19', replacedAt: currentTimeMs - 210 * DAY_MS },
      ],
    },
    Google: { otpAccountId: 'sample-otp-google', isFavorite: true },
    Électricité: {
      customFields: [
        { name: 'Meter number', value: 'E-20418', isHidden: false },
        { name: 'Phone PIN', value: '7302', isHidden: true },
      ],
    },
  };

  return [
    ...LOGIN_ROWS.map(([title, categoryId, url, username, password]): Login => ({
      ...createCommonFields(title, categoryId),
      type: 'login',
      url,
      username,
      password,
      otpAccountId: null,
      passwordHistory: [],
      ...detailsByTitle[title],
    })),
    {
      ...createCommonFields('Everyday card', 'banking'),
      type: 'card',
      holder: 'Card Holder',
      number: '4242424242424242',
      expiryMonth: 8,
      expiryYear: new Date(currentTimeMs).getFullYear() + 2,
      securityCode: '314',
      brand: 'Visa',
    },
    {
      ...createCommonFields('Passport', 'personal'),
      type: 'identity',
      documentType: 'passport',
      fullName: 'Document Holder',
      documentNumber: 'X4821937',
      issuer: 'Passport Office',
      expiryDate: formatISO(currentTimeMs + 70 * DAY_MS, { representation: 'date' }),
    },
  ];
}

export function addSampleEntries(vault: UnlockedVault, { clock }: StandIns): Promise<void> {
  return vault.store.transact((transaction) => {
    for (const entry of createSampleEntries(clock.getCurrentTimeMs()))
      transaction.putRecord(entryType, entry);
  });
}
