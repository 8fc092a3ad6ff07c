import { useDeferredValue, useState, type ReactNode } from 'react';

import { Button } from '../button';
import { Dialog } from '../dialog';
import { Column } from '../layout';
import { Text } from '../text';
import { Checkbox } from './checkbox';
import type { Option } from './choice';
import { SearchField } from './search-field';

const MOST_SHOWN = 30;
/** Enough to fill a phone's screen. The rest mount in a second render. */
const INITIALLY_RENDERED = 12;
const FEWEST_SEARCHED = 15;

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  /** Followed by `onDismiss`. */
  onPick(value: Value): void;
  onDismiss(): void;
}

/** One of many. A long list gets a search box, and only its first matches are drawn. */
export function OptionDialog<Value>({ title, options, value, onPick, onDismiss }: OptionDialogProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const renderedCount = useDeferredValue(MOST_SHOWN, INITIALLY_RENDERED);
  const sought = query.trim().toLowerCase();
  const matches =
    sought === ''
      ? options
      : options.filter(({ label, hint = '' }) => `${label} ${hint}`.toLowerCase().includes(sought));
  return (
    <Dialog title={title} onDismiss={onDismiss} actions={<Button label="Cancel" onPress={onDismiss} />}>
      {options.length >= FEWEST_SEARCHED && (
        <SearchField label="Search the list" value={query} onChangeText={setQuery} />
      )}
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {matches.slice(0, renderedCount).map((option) => (
          <Checkbox
            key={String(option.value)}
            role="radio"
            label={option.label}
            hint={option.hint}
            value={option.value === value}
            onChange={() => {
              onPick(option.value);
              onDismiss();
            }}
          />
        ))}
      </Column>
      {matches.length === 0 && <Text variant="secondary">Nothing matches. Try another word.</Text>}
      {matches.length > MOST_SHOWN && (
        <Text variant="secondary">Search to find the other {matches.length - MOST_SHOWN}.</Text>
      )}
    </Dialog>
  );
}
