import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/forms/FormScrollView';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { PeriodStepper } from '@/components/sales/PeriodStepper';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { DatePickerSheet } from '@/components/sheets/DatePickerSheet';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/contexts/TodayContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useDateFormatter } from '@/hooks/useLocale';
import { useDailyReportQuery, type ReportData } from '@/hooks/useReportQueries';
import { addIsoDays } from '@/utils/isoDate';

import { CommentField } from './CommentField';
import { ReportActions } from './ReportActions';
import { DayTotalsCard } from './ReportFigures';
import { ReportSections } from './ReportSections';
import { useCommentEditor } from './useCommentEditor';
import type { ScreenProps } from '../navigation/types';

export function DailyReportScreen({ route }: ScreenProps<'DailyReport'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateWithWeekday } = useDateFormatter();
  // The date does not follow today, so a comment that is typed across midnight stays in one report.
  const [date, setDate] = useState(route.params?.date ?? today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useDailyReportQuery(date);
  const editor = useCommentEditor();
  const leaveGuard = useLeaveGuard(editor.hasUnsavedText);

  function getComment({ report, storedComment }: ReportData): string {
    return editor.typedComments[report.date] ?? storedComment;
  }

  return (
    <ScreenLayout
      title={t('report.title')}
      headerActions={
        <IconButton
          icon="calendar-outline"
          label={t('common.pickDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      }
      footer={
        query.data &&
        !query.isError && <ReportActions report={query.data.report} comment={getComment(query.data)} />
      }
    >
      <FormScrollView submitCount={0}>
        <PeriodStepper
          title={formatDateWithWeekday(date)}
          previousLabel={t('report.previousDay')}
          nextLabel={t('report.nextDay')}
          onStep={(step) => setDate(addIsoDays(date, step))}
        />
        <RecordBoundary query={query}>
          {(data) => (
            <>
              <DayTotalsCard report={data.report} />
              <CommentField
                key={data.report.date}
                comment={getComment(data)}
                onChange={(comment) => editor.changeComment(data.report.date, comment)}
              />
              {editor.hasSaveFailed && (
                <Banner
                  tone="danger"
                  icon="alert-circle-outline"
                  message={t('common.saveFailed')}
                  actions={[{ label: t('common.retry'), onPress: editor.retrySave }]}
                />
              )}
              <ReportSections report={data.report} />
            </>
          )}
        </RecordBoundary>
      </FormScrollView>
      {isPickerOpen && (
        <DatePickerSheet
          title={t('common.pickDate')}
          mode="date"
          initialValue={date}
          onSelect={setDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {leaveGuard.isConfirming && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('report.commentUnsaved')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={leaveGuard.confirmLeave}
          onClose={leaveGuard.cancelLeave}
        />
      )}
    </ScreenLayout>
  );
}
