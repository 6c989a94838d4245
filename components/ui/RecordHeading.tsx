import type { ReactNode } from 'react';

import { isWithinLength } from '@/utils/text';

import { AppText, type AppTextProps } from './AppText';

// Three lines of full-width characters on a 320 pt screen.
const MAX_LARGE_TITLE_LENGTH = 30;

/** The title of a detail screen. A long `title` uses smaller type, so that the content below it stays in view. */
export function RecordHeading({
  title,
  ...textProps
}: { title: string } & Pick<AppTextProps, 'numberOfLines' | 'style'>): ReactNode {
  const variant = isWithinLength(title, MAX_LARGE_TITLE_LENGTH) ? 'recordName' : 'rowTitle';
  return (
    <AppText role="heading" variant={variant} selectable {...textProps}>
      {title}
    </AppText>
  );
}
