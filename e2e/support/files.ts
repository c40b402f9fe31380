import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createFile(name: string, content: string | Buffer): TestFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function createImage(
  name: string,
  format: 'jpeg' | 'png' = 'jpeg',
): Promise<TestFile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600"/><path d="M400 40 90 460q310 200 620 0z" fill="#666"/>
    <ellipse cx="400" cy="360" rx="130" ry="80" fill="#111"/></svg>`;
  return createFile(name, await sharp(Buffer.from(svg)).toFormat(format).toBuffer());
}

async function printPdf(page: Page): Promise<Buffer> {
  const sourcePage = await page.context().newPage();
  await sourcePage.setContent('<h1>Test document</h1>');
  const content = await sourcePage.pdf();
  await sourcePage.close();
  return content;
}

let pdfContent: Buffer | undefined;

/** Returns a one-page PDF, which each worker prints once. */
export async function createPdf(page: Page, name: string): Promise<TestFile> {
  pdfContent ??= await printPdf(page);
  return createFile(name, pdfContent);
}

/** Picks `files` with the drop zone's button in `scope`. */
export async function chooseFiles(scope: Locator, files: TestFile[]): Promise<void> {
  const chooserEvent = scope.page().waitForEvent('filechooser');
  await scope.getByRole('button', { name: 'Choose files' }).click();
  await (await chooserEvent).setFiles(files);
}

export async function dispatchFileEvent(
  target: Locator,
  type: 'drop' | 'paste',
  files: TestFile[],
): Promise<void> {
  const contents = files.map(({ name, buffer }) => ({ name, bytes: [...buffer] }));
  await target.evaluate(
    (element, { type, contents }) => {
      const data = new DataTransfer();
      for (const { name, bytes } of contents)
        data.items.add(new File([new Uint8Array(bytes)], name));
      element.dispatchEvent(
        type === 'drop'
          ? new DragEvent(type, { bubbles: true, cancelable: true, dataTransfer: data })
          : new ClipboardEvent(type, { bubbles: true, clipboardData: data }),
      );
    },
    { type, contents },
  );
}

/** Clicks `button` and returns the file that the browser saves. */
export async function receiveDownload(button: Locator): Promise<{ name: string; buffer: Buffer }> {
  const downloadEvent = button.page().waitForEvent('download');
  await button.click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
