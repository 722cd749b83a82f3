import { z } from 'zod';

import type { RecordStore } from './recordStore';
import { idSchema, type RecordType } from './recordType';
import type { Transaction } from './transaction';

const settingSchema = z.object({ id: idSchema, value: z.json() });
type SettingRecord = z.infer<typeof settingSchema>;

/** Encrypted state of this device's vault. Backups exclude it. It stays in memory, so it holds no secret. */
export const settingType: RecordType<SettingRecord, SettingRecord> = {
  name: 'setting',
  schema: settingSchema,
  summaryVersion: 1,
  summarize: (record) => record,
};

export interface Setting<TValue> {
  id: string;
  schema: z.ZodType<TValue>;
  defaultValue: TValue;
}

export function defineSetting<TValue>(
  id: string,
  schema: z.ZodType<TValue>,
  defaultValue: NoInfer<TValue>,
): Setting<TValue> {
  return { id, schema, defaultValue };
}

/** The value keeps its identity until the setting changes. */
export function getSetting<TValue>(store: RecordStore, setting: Setting<TValue>): TValue {
  const value = store.getSummary(settingType, setting.id)?.value;
  return value !== undefined && setting.schema.safeParse(value).success
    ? (value as TValue)
    : setting.defaultValue;
}

export function putSetting<TValue>(
  transaction: Transaction,
  setting: Setting<TValue>,
  value: NoInfer<TValue>,
): void {
  transaction.putRecord(settingType, {
    id: setting.id,
    value: setting.schema.parse(value) as SettingRecord['value'],
  });
}

export function saveSetting<TValue>(
  store: RecordStore,
  setting: Setting<TValue>,
  value: NoInfer<TValue>,
): Promise<void> {
  return store.transact((transaction) => putSetting(transaction, setting, value));
}
