// What Windows, macOS or Android refuse in a name, what breaks a file's address, and the marks that reverse text.
const UNSAFE = /[\u0000-\u001f\u007f-\u009f<>:"/\\|?*#%\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
const MAX_UTF8_BYTES_PER_UNIT = 3;

/** Users' text as part of a file's or folder's name. Two parts and a prefix fit any file system's 255 bytes. */
export function safeName(text: string): string {
  const maxLength = 108 / MAX_UTF8_BYTES_PER_UNIT;
  const name = text
    .normalize('NFC')
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+/, '')
    .slice(0, maxLength)
    .replace(/[ .\ud800-\udbff]+$/, '');
  return name.replace(WINDOWS_DEVICE, '$1_') || 'Untitled';
}
