import { useRef, useState } from 'react';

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

/** A write that waits for the database. Until it starts, newer text replaces its `comments`. */
interface QueuedWrite {
  comments: CommentsByDate;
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
 * Commits each change without a debounce, and queues at most one write, so the stored text keeps up with typing.
 * Each write includes every edited day, so the next successful write also stores the text of a failed one.
 */
export function useCommentEditor(): CommentEditor {
  const [typedComments, setTypedComments] = useState<CommentsByDate>({});
  // The mutation's own `isError` is false while a retry is pending, although the text is still unsaved.
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const queuedWriteRef = useRef<QueuedWrite | null>(null);

  function dequeueWrite(write: QueuedWrite): void {
    if (queuedWriteRef.current === write) queuedWriteRef.current = null;
  }

  const saveMutation = useDatabaseMutation((executor, write: QueuedWrite) => {
    dequeueWrite(write);
    return saveReportComments(executor, selectValidComments(write.comments));
  });

  function saveComments(comments: CommentsByDate): void {
    if (queuedWriteRef.current !== null) {
      queuedWriteRef.current.comments = comments;
      return;
    }
    queuedWriteRef.current = { comments };
    saveMutation.mutate(queuedWriteRef.current, {
      onSettled(_result, error, write) {
        // The write is still queued if its transaction failed to begin.
        dequeueWrite(write);
        setHasSaveFailed(error !== null);
      },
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
