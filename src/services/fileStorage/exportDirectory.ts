export function getExportDirectory(accountId: string): string {
  return `exports/${accountId}`;
}
