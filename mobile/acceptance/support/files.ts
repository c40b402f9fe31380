import sharp from 'sharp';

/** Returns a PNG. Its `width` identifies it after the server has converted it. */
export function createImage(width: number): Promise<Buffer> {
  return sharp({ create: { width, height: 90, channels: 3, background: 'grey' } })
    .png()
    .toBuffer();
}

export async function describeImage(bytes: Uint8Array) {
  const { format, width } = await sharp(Buffer.from(bytes)).metadata();
  return { format, width };
}

/** Returns a PDF of one empty page. */
export function createPdf(): Buffer {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >>',
  ];
  let body = '%PDF-1.4\n';
  let table = 'xref\n0 4\n0000000000 65535 f \n';
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size 4 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + trailer);
}

/** Returns the body and options of a multipart request. Jest's FormData is React Native's. */
export function encodeUpload(fields: Record<string, string>, file: Buffer) {
  const boundary = 'kiem-test-boundary';
  const createHeader = (parameters: string) =>
    `--${boundary}\r\nContent-Disposition: form-data; ${parameters}\r\n\r\n`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${createHeader(`name="${name}"`)}${value}\r\n`,
  );
  const body = Buffer.concat([
    Buffer.from(fieldParts.join('') + createHeader('name="file"; filename="upload"')),
    file,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
  const headers = { 'Content-Type': `multipart/form-data; boundary=${boundary}` };
  return [body, { headers }] as const;
}
