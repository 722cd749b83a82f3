import { z } from 'zod';

export interface Identified {
  id: string;
}

export function mapById<TItem extends Identified>(items: readonly TItem[]): Map<string, TItem> {
  const itemsById = new Map<string, TItem>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

/** Describes one kind of record to the generic store. */
export interface RecordType<
  TRecord extends Identified = Identified,
  TSummary extends Identified = Identified,
> {
  /** The value of the `type` column. Part of the stored format. */
  name: string;
  schema: z.ZodType<TRecord>;
  /** Increment when `summarize` or `compareSummaries` changes; the index is then rebuilt at the next unlock. */
  summaryVersion: number;
  /** Returns what lists need. It stays in memory while the vault is unlocked, so it holds no secret. */
  summarize(record: TRecord): TSummary;
  /** The order in which the store keeps the summaries. Without it, the order is unspecified. */
  compareSummaries?(first: TSummary, second: TSummary): number;
  /** Keeps copies in `record_pages`, which suits many small records. Record and summary need `updatedAt`. */
  hasRecordPages?: boolean;
}

const compiledSchemas = new WeakMap<RecordType, z.ZodType<Identified>>();

/** Returns null when `value` is invalid. The schema is compiled on first use, because scans validate every record. */
export function parseRecord<TRecord extends Identified>(
  type: RecordType<TRecord>,
  value: unknown,
): TRecord | null {
  const schema = compiledSchemas.get(type) ?? z.compile(type.schema);
  compiledSchemas.set(type, schema);
  try {
    return (schema.safeParse(value).data as TRecord | undefined) ?? null;
  } catch (error) {
    // A document can be nested deeply enough to exhaust the stack.
    if (error instanceof RangeError) return null;
    throw error;
  }
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** Unix milliseconds, within the range of `Date`. */
export const timestampSchema = z.int().min(-8.64e15).max(8.64e15);

/** Fields of every user-owned record. Only a user's edit changes `updatedAt`. */
export const entityFields = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema };

export const trashableEntityFields = { ...entityFields, deletedAt: timestampSchema.nullable() };

/** Returns the `updatedAt` of an edit. It exceeds the previous value even after the clock was set back. */
export function getNextUpdatedAt(record: { updatedAt: number }, currentTimeMs: number): number {
  return Math.max(currentTimeMs, record.updatedAt + 1);
}
