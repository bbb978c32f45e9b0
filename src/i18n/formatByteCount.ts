/** Formats in decimal units, as phones do. Any size above zero shows as at least 1 KB. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = byteCount > 0 ? Math.max(1, Math.round(byteCount / 1000)) : 0;
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${Number((kilobytes / 1000).toFixed(1))} MB`;
}
