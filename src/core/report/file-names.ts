// What Windows, macOS or Android refuse in a name, what breaks a file's address, and the marks that reverse text.
const UNSAFE = /[\u0000-\u001f\u007f-\u009f<>:"/\\|?*#%\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
const MAX_BYTES = 100;

/** Users' text as part of a file's or folder's name. Two parts and a prefix fit any file system's 255 bytes. */
export function safeName(text: string): string {
  const cleaned = text
    .normalize('NFC')
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+/, '');
  // Windows also limits a whole path, to 260 letters.
  const letters = [...cleaned].slice(0, 50);
  while (new TextEncoder().encode(letters.join('')).length > MAX_BYTES) letters.pop();
  const name = letters.join('').replace(/[ .]+$/, '');
  return name.replace(WINDOWS_DEVICE, '$1_') || 'Untitled';
}
