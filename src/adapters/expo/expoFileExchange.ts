import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentPicker, FileSharer, PdfRenderer } from '../fileExchange';

// Android takes its margins from the document's @page rule.
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android providers label CSV and zip files inconsistently, so callers validate the content.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};

export const expoFileSharer: FileSharer = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

export const expoPdfRenderer: PdfRenderer = {
  renderPdf: async (html, pageSize) =>
    (await printToFileAsync({ html, ...pageSize, margins: IOS_PAGE_MARGINS })).uri,
};
