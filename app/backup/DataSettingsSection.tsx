import type { ReactNode } from 'react';

export function DataSettingsSection(): ReactNode {
  return null;
}
