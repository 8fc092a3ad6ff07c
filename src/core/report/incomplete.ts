import { countOf } from '../text';

export function incompleteWarning(unreadableCount: number): string {
  return `These figures are incomplete: this version of the app could not read ${countOf(unreadableCount, 'record')}. Update the app and export again.`;
}
