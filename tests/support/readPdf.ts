import { extractText } from 'unpdf';

/** Returns the text of each page and of the whole file, with every run of whitespace as a space. */
export async function readPdf(pdf: Uint8Array) {
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  const pages = pageTexts.map((pageText) => pageText.replace(/\s+/g, ' '));

  return { pages, text: pages.join(' ') };
}
