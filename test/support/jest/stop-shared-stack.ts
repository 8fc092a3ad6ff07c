export default async function stopSharedStack() {
  await globalThis.integrationStack.stop();
}
