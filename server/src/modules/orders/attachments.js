import QRCode from 'qrcode';

const PIXELS_PER_MODULE = 8;

/** A queued mail is stored as JSON, so its attachments are base64 text. */
export function createAttachment(filename, content) {
  return { filename, content: Buffer.from(content).toString('base64'), encoding: 'base64' };
}

export async function createQrCodeAttachment(filename, text) {
  return createAttachment(filename, await QRCode.toBuffer(text, { scale: PIXELS_PER_MODULE }));
}
