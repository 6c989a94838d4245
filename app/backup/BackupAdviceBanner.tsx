import type { ReactNode } from 'react';

export function BackupAdviceBanner(): ReactNode {
  return null;
}
