import type { NamedFile } from '../standIns/documents';

/** Opens the browser's file chooser. Resolves to an empty list when it is cancelled. */
export async function chooseBrowserFiles(options: {
  allowsMultiple: boolean;
  accept?: string;
}): Promise<(NamedFile & { mimeType: string })[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = options.allowsMultiple;
  input.accept = options.accept ?? '';
  input.hidden = true;
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all(
    [...(input.files ?? [])].map(async (file) => ({
      name: file.name,
      mimeType: file.type,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
