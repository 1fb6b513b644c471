export function BackupSettingsRow() {
  return null;
}
