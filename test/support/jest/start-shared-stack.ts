import { loadSettingsFile } from '../../../scripts/shell/command';
import { shareStack, startStack, type Stack } from '../stack';

declare global {
  // Jest's way to hand something from its global set-up to its teardown.
  var integrationStack: Stack;
}

export default async function startSharedStack() {
  loadSettingsFile();
  globalThis.integrationStack = await startStack();
  shareStack(globalThis.integrationStack);
}
