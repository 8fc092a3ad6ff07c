import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { formatDate } from '../../core/dates';
import { ownerTitle } from '../../core/documents/document-owners';
import { countOf } from '../../core/text';
import { Chip } from '../../ui/chip';
import type { Option } from '../../ui/fields/choice';
import { OptionDialog } from '../../ui/fields/option-dialog';
import { THE_HOME_ITSELF } from '../../core/documents/placement-label';
import { ALL_DOCUMENTS, UNATTACHED, type DocumentGroups } from '../../core/documents/document-groups';

const TITLE = 'Filter by expense';

export interface DocumentFilterProps {
  groups: DocumentGroups;
  groupId: string;
  onGroupChange(groupId: string): void;
}

export function DocumentFilter({ groups, groupId, onGroupChange }: DocumentFilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isFiltered = groupId !== ALL_DOCUMENTS;
  return (
    <>
      <Chip
        icon={ChevronDown}
        label={isFiltered ? createOption(groups, groupId).label : TITLE}
        selected={isFiltered}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={TITLE}
          options={listOptions(groups)}
          value={groupId}
          onPick={onGroupChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function listOptions(groups: DocumentGroups): Option<string>[] {
  const newestFirst = [...groups.keys()].reverse();
  const groupIds = new Set([ALL_DOCUMENTS, UNATTACHED, ...newestFirst]);
  return [...groupIds].filter((groupId) => groups.has(groupId)).map((groupId) => createOption(groups, groupId));
}

function createOption(groups: DocumentGroups, groupId: string): Option<string> {
  const group = groups.get(groupId) ?? [];
  const count = countOf(group.length, 'document');
  if (groupId === ALL_DOCUMENTS) return { value: groupId, label: 'All documents' };
  const owner = group[0]?.owner;
  if (!owner) return { value: groupId, label: THE_HOME_ITSELF, hint: `${count} with no expense` };
  const detail = owner.kind === 'project' ? 'Project' : formatDate(owner.row.date);
  return { value: groupId, label: ownerTitle(owner), hint: `${detail} · ${count}` };
}
