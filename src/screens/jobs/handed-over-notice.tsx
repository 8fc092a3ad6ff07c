import type { ReactNode } from 'react';

import type { Omission } from '../../core/report/exhibits';
import { countOf } from '../../core/text';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import type { HandedOver } from './hand-over';
import { formatShortList } from './short-list';

const ADVICE_BY_FAILURE_CODE: Record<string, string> = {
  offline: 'The server is out of reach. Check your connection and try again.',
  signed_out: 'They are not on this device. A device where you added or viewed them may have them.',
  locked: 'Send a PDF that has a password by itself, from Documents.',
  unreadable: 'Send a file that cannot be merged by itself, from Documents.',
};
const DEFAULT_ADVICE = 'The server did not supply every file. Try again later.';

export function HandedOverNotice({ fileNames, omissions }: HandedOver): ReactNode {
  const title = fileNames.length === 1 ? 'Your file is ready' : `Your ${fileNames.length} files are ready`;
  const warning = `${countOf(omissions.length, 'document')} could not be included`;
  useAnnouncement(omissions.length > 0 ? `${title}. ${warning}.` : title);
  return (
    <>
      {omissions.length > 0 && <Notice tone="caution" title={warning} message={summarizeOmissions(omissions)} />}
      <Notice tone="positive" title={title} message={formatShortList(fileNames)} />
    </>
  );
}

function summarizeOmissions(omissions: readonly Omission[]): string {
  const advice = new Set(omissions.map(({ code }) => ADVICE_BY_FAILURE_CODE[code] ?? DEFAULT_ADVICE));
  const documentNames = omissions.map(({ exhibit }) => exhibit.document.name);
  return `${[...advice].join(' ')} The report names what is missing:\n${formatShortList(documentNames)}`;
}
