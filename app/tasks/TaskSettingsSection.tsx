import type { ReactNode } from 'react';

export function TaskSettingsSection(): ReactNode {
  return null;
}
