import { z } from 'zod';

import { entityFields, type RecordType } from '../storage/recordType';

export const MAX_FOLDER_NAME_LENGTH = 40;

const folderSchema = z.object({
  ...entityFields,
  name: z.string().min(1).max(MAX_FOLDER_NAME_LENGTH),
  sortOrder: z.number(),
});

export type Folder = z.infer<typeof folderSchema>;

export const folderType: RecordType<Folder, Folder> = {
  name: 'folder',
  schema: folderSchema,
  summaryVersion: 1,
  summarize: (folder) => folder,
};
