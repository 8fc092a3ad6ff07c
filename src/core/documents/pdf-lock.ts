const ENCRYPT = Array.from('/Encrypt', (letter) => letter.charCodeAt(0));

/** Whether a PDF asks for a password. Many are encrypted with an empty one, and open without asking. */
export async function isLockedPdf(bytes: Uint8Array): Promise<boolean> {
  if (!mentionsEncryption(bytes)) return false;
  const { PDFDocument, ParseSpeeds } = await import('@cantoo/pdf-lib');
  return PDFDocument.load(bytes, { password: '', parseSpeed: ParseSpeeds.Fast }).then(
    () => false,
    () => true,
  );
}

/** The trailer is never compressed, so this spares almost every file a full parse. */
function mentionsEncryption(bytes: Uint8Array): boolean {
  for (let at = bytes.indexOf(0x2f); at >= 0; at = bytes.indexOf(0x2f, at + 1)) {
    if (ENCRYPT.every((code, offset) => bytes[at + offset] === code)) return true;
  }
  return false;
}
