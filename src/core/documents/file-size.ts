/** "340 KB" or "20.1 MB". It rounds up, so a file just over a limit never reads as the limit itself. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Math.ceil((kilobytes * 10) / 1024) / 10} MB`;
}
