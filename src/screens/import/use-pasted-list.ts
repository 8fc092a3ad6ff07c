import { useState } from 'react';

import { useAccount, usePropertyRecords } from '../shared/app-context';

/** Each keystroke rewrites the whole draft. Longer text was pasted, not typed, so its source still has it. */
const MAX_DRAFT_LENGTH = 50_000;

export interface PastedList {
  text: string;
  changed: boolean;
  setText(text: string): void;
  clear(): Promise<void>;
}

/** The text of the paste field, stored as a draft so that it survives the app being killed. */
export function usePastedList(): PastedList {
  const { drafts } = useAccount();
  const draftKey = `import/${usePropertyRecords().property.id}`;
  const [text, setText] = useState(() => {
    const draft = drafts.read(draftKey);
    return typeof draft === 'string' ? draft : '';
  });

  async function updateText(nextText: string): Promise<void> {
    setText(nextText);
    if (nextText === '' || nextText.length > MAX_DRAFT_LENGTH) await drafts.remove(draftKey);
    else await drafts.write(draftKey, nextText);
  }

  return { text, changed: text !== '', setText: updateText, clear: () => updateText('') };
}
