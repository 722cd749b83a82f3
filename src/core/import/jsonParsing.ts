import { splitIntoChunks, type YieldIfDue } from '../async/timeSlicing';
import { ImportError } from './importError';
import { assertWithinLimit } from './limits';

const CONTAINERS_PER_YIELD_CHECK = 500;

/** Visits one level of objects and arrays at a time. */
async function assertDepthWithinLimit(root: object, yieldIfDue: YieldIfDue): Promise<void> {
  let containers = [root];
  for (let depth = 1; containers.length > 0; depth += 1) {
    assertWithinLimit('nestingDepth', depth);
    const children: object[] = [];
    for (const chunk of splitIntoChunks(containers, CONTAINERS_PER_YIELD_CHECK)) {
      await yieldIfDue();
      for (const container of chunk) {
        for (const child of Object.values(container))
          if (typeof child === 'object' && child) children.push(child);
      }
    }
    containers = children;
  }
}

/** Resolves to undefined unless `text` is a JSON object or array. Throws `ImportError` past the nesting limit. */
export async function parseJsonContainer(text: string | null, yieldIfDue: YieldIfDue): Promise<unknown> {
  if (text === null || !/^\s*[[{]/.test(text)) return undefined;
  await yieldIfDue();
  let value: object;
  try {
    value = JSON.parse(text) as object;
  } catch (error) {
    if (error instanceof RangeError)
      throw new ImportError('nestingTooDeep', 'JSON.parse exhausted the stack');
    return undefined;
  }
  await assertDepthWithinLimit(value, yieldIfDue);
  return value;
}
