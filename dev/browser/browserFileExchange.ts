import type { Adapters } from '../../src/adapters/adapters';
import type { PickedDocument } from '../../src/adapters/fileExchange';
import type { FileStorage } from '../../src/adapters/fileStorage';
import { createBlob } from './browserFileStorage';

/** Opens the browser's file dialog and copies the chosen files into the cache area. */
export async function pickBrowserFiles(
  fileStorage: FileStorage,
  attributes: { accept?: string; multiple?: boolean } = {},
): Promise<PickedDocument[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => {
      const uri = fileStorage.getUri('cache', `picked/${crypto.randomUUID()}`);
      await fileStorage.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
      return { uri, name: file.name };
    }),
  );
}

/** Sharing downloads the file. A browser cannot write a PDF, so a report downloads as its HTML. */
export function createBrowserFileExchange(
  fileStorage: FileStorage,
): Pick<Adapters, 'documentPicker' | 'fileSharer' | 'pdfRenderer'> {
  return {
    documentPicker: { pickDocument: async () => (await pickBrowserFiles(fileStorage))[0] ?? null },
    fileSharer: {
      async shareFile(uri) {
        const href = URL.createObjectURL(createBlob(await fileStorage.readBytes(uri)));
        const download = uri.replace(/.*\//, '').replace(/\.pdf$/, '.html');
        Object.assign(document.createElement('a'), { href, download }).click();
      },
    },
    pdfRenderer: {
      async renderPdf(html) {
        const uri = fileStorage.getUri('cache', `print/${crypto.randomUUID()}.pdf`);
        await fileStorage.writeFile(uri, html);
        return uri;
      },
    },
  };
}
