import type { ReactNode } from 'react';

import { describeOmission } from '../../core/report/exhibits';
import { countOf } from '../../core/text';
import { Notice } from '../../ui/notice';
import type { HandedOver } from './hand-over';
import { shortList } from './short-list';

export function HandedOverNotice({ fileNames, omissions }: HandedOver): ReactNode {
  return (
    <>
      {omissions.length > 0 && (
        <Notice
          tone="caution"
          title={`${countOf(omissions.length, 'document')} could not be included`}
          message={`${shortList(omissions.map(describeOmission))}\nThe report names each one.`}
        />
      )}
      <Notice
        tone="positive"
        title={fileNames.length === 1 ? 'Your file is ready' : `Your ${fileNames.length} files are ready`}
        message={shortList(fileNames)}
      />
    </>
  );
}
