import { formatDate, type CalendarDate } from '../dates';
import { MAX_DOCUMENT_NAME_LENGTH, type DocumentMime } from '../records/document';
import { cleanLine } from '../text';

export const FILE_EXTENSIONS: Record<DocumentMime, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

const EXTENSION = /\.(pdf|jpe?g|png|hei[cf]|webp|avif|gif|bmp|tiff?)$/i;
/** What cameras hand over in place of a name: nothing, "image", or a random id. */
const MEANINGLESS = /^(|image|[0-9a-f-]{36})$/i;

export function documentNameOf(fileName: string, today: CalendarDate): string {
  const name = cleanLine(cleanLine(fileName).replace(EXTENSION, '').slice(0, MAX_DOCUMENT_NAME_LENGTH));
  return MEANINGLESS.test(name) ? `Added ${formatDate(today)}` : name;
}
