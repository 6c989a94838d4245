import type { ReactNode } from 'react';

export function LockSettingsSection(): ReactNode {
  return null;
}
