import type { Attachments } from '../../core/documents/attachments';
import type { AccountFiles } from '../../data/account';

export async function discardAttachments(files: AccountFiles, { added }: Attachments): Promise<void> {
  await Promise.all(added.map(({ id }) => files.discard(id)));
}
