import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import JSZip from 'jszip';
import { Platform } from 'react-native';
import { flattenBlocks } from '../../utils/pages/blockTree';
import { buildPrintOptions } from '../../utils/pages/pageHtml';
import { getPageFileName } from '../../utils/pages/pageLabels';

const TEXT_FORMATS = {
  markdown: { path: '/pages/{id}/markdown', extension: 'md', mimeType: 'text/markdown' },
  fountain: { path: '/pages/{id}/fountain', extension: 'fountain', mimeType: 'text/plain' },
};

/** Leaves out a picture that cannot be fetched, which the PDF then prints as a label. */
async function fetchImageUrls({ api, apiUrl }, blocks) {
  const results = await Promise.allSettled(
    flattenBlocks(blocks)
      .filter(({ block }) => block.type === 'image')
      .map(({ block }) =>
        api.get('/files/{id}/details', { params: { path: { id: block.fileId } } })
      )
  );
  const files = results.map((result) => result.value).filter((file) => file?.previewPath);
  return Object.fromEntries(files.map((file) => [file.id, apiUrl + file.previewPath]));
}

/** Deletes expo-print's output file, which would otherwise stay on the phone after sign-out. */
async function printToBytes(options) {
  const file = new File((await printToFileAsync(options)).uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

// Each exported function returns the argument of DeviceFileStore's shareFile.

export async function fetchTextFile(api, page, format) {
  const { path, extension, mimeType } = TEXT_FORMATS[format];
  const buffer = await api.get(path, { params: { path: { id: page.id } }, parseAs: 'arrayBuffer' });
  return { name: `${getPageFileName(page)}.${extension}`, mimeType, bytes: new Uint8Array(buffer) };
}

export async function createPdfFile({ api, apiUrl }, content) {
  const imageUrlsByFileId = await fetchImageUrls({ api, apiUrl }, content.blocks);
  // Only iOS applies the `margins` option. Android takes the margins from the stylesheet.
  const options = buildPrintOptions(content, {
    hasNativeMargins: Platform.OS === 'ios',
    imageUrlsByFileId,
  });
  const bytes = await printToBytes(options);
  return { name: `${getPageFileName(content)}.pdf`, mimeType: 'application/pdf', bytes };
}

export async function createZipFile(api, pages) {
  const zip = new JSZip();
  // In lower case, because the zip may be unpacked on a file system that ignores case.
  const usedNames = new Set();
  for (const page of pages) {
    const file = await fetchTextFile(api, page, 'markdown');
    let { name } = file;
    for (let number = 2; usedNames.has(name.toLowerCase()); number += 1) {
      name = file.name.replace(/\.md$/, ` ${number}.md`);
    }
    usedNames.add(name.toLowerCase());
    zip.file(name, file.bytes);
  }
  const bytes = await zip.generateAsync({ type: 'uint8array' });
  return { name: 'Roomtone pages.zip', mimeType: 'application/zip', bytes };
}
