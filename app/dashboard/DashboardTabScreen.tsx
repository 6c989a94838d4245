import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabScreenLayout } from '@/components/layout/TabScreenLayout';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/contexts/TodayContext';
import type { FollowUpOverview } from '@/database/repositories/followUps';
import { useFollowUpOverviewQuery } from '@/hooks/useFollowUpQueries';
import { useDateFormatter } from '@/hooks/useLocale';

import { CustomerCountTiles } from './CustomerCountTiles';
import { CustomerPreviewSection } from './CustomerPreviewSection';
import { FollowUpRow } from './FollowUpRow';
import { NeedsActionRow } from './NeedsActionRow';
import { ShortcutGrid } from './ShortcutGrid';
import { WelcomeCard } from './WelcomeCard';
import { DashboardRunsSection } from '../action-lists/DashboardRunsSection';
import { BackupAdviceBanner } from '../backup/BackupAdviceBanner';
import { DashboardSalesSection } from '../progress/DashboardSalesSection';

function DashboardContent({ counts, followUps, needsAction }: FollowUpOverview): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (counts.total === 0) {
    return (
      <ScrollContent gap={0}>
        <View style={styles.summary}>
          <WelcomeCard />
          <CustomerCountTiles counts={counts} />
          <DashboardSalesSection />
        </View>
        <BackupAdviceBanner />
        <ShortcutGrid />
      </ScrollContent>
    );
  }

  return (
    <ScrollContent gap={0}>
      <View style={styles.summary}>
        <DashboardSalesSection />
        <CustomerCountTiles counts={counts} />
      </View>
      <CustomerPreviewSection
        title={t('dashboard.followUps')}
        emptyMessage={t('dashboard.noFollowUps')}
        preview={followUps}
        RowComponent={FollowUpRow}
        onSeeAll={() => navigation.navigate('Schedule')}
      />
      <BackupAdviceBanner />
      <DashboardRunsSection />
      <CustomerPreviewSection
        title={t('dashboard.needsAction')}
        emptyMessage={t('dashboard.noneNeedAction')}
        preview={needsAction}
        RowComponent={NeedsActionRow}
        onSeeAll={() => navigation.navigate('NeedsAction')}
      />
      <ShortcutGrid />
    </ScrollContent>
  );
}

export function DashboardTabScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate, formatPattern } = useDateFormatter();
  const query = useFollowUpOverviewQuery();

  return (
    <TabScreenLayout
      title={formatDate(today)}
      subtitle={formatPattern(today, 'EEEE')}
      headerActions={
        <>
          <IconButton
            variant="surface"
            icon="search-outline"
            label={t('search.title')}
            onPress={() => navigation.navigate('GlobalSearch')}
          />
          <IconButton
            variant="surface"
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <RecordBoundary query={query}>{(overview) => <DashboardContent {...overview} />}</RecordBoundary>
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
