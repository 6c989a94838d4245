import { useState } from 'react';

import { saveReportComments, type CommentsByDate } from '@/database/repositories/dailyReport';
import { longTextSchema } from '@/domain/fieldSchemas';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import type { IsoDate } from '@/utils/isoDate';

interface CommentEditor {
  /** The text of each day that was edited on this screen. It takes precedence over the stored comment. */
  typedComments: CommentsByDate;
  hasSaveFailed: boolean;
  /** True after a failed write, and while a comment exceeds the length limit. */
  hasUnsavedText: boolean;
  changeComment(date: IsoDate, comment: string): void;
  retrySave(): void;
}

function selectValidComments(comments: CommentsByDate): CommentsByDate {
  const validComments: CommentsByDate = {};
  for (const [date, comment] of Object.entries(comments)) {
    const result = longTextSchema.safeParse(comment);
    if (result.success) validComments[date] = result.data;
  }
  return validComments;
}

/**
 * Commits on every change, without a debounce that a killed process would lose. Each write includes every
 * edited day, so the next successful write also stores the text of a failed one.
 */
export function useCommentEditor(): CommentEditor {
  const [typedComments, setTypedComments] = useState<CommentsByDate>({});
  // The mutation's own `isError` is false while a retry is pending, although the text is still unsaved.
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const saveMutation = useDatabaseMutation(saveReportComments);

  function saveComments(comments: CommentsByDate): void {
    saveMutation.mutate(selectValidComments(comments), {
      onSettled: (_result, error) => setHasSaveFailed(error !== null),
    });
  }

  return {
    typedComments,
    hasSaveFailed,
    hasUnsavedText:
      hasSaveFailed ||
      Object.values(typedComments).some((comment) => !longTextSchema.safeParse(comment).success),
    changeComment(date, comment) {
      const comments = { ...typedComments, [date]: comment };
      setTypedComments(comments);
      saveComments(comments);
    },
    retrySave: () => saveComments(typedComments),
  };
}
