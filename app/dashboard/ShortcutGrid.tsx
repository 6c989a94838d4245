import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

const SHORTCUTS = [
  { route: 'SalesProgress', icon: 'trending-up-outline', labelKey: 'progress' },
  { route: 'ActivitySearch', icon: 'time-outline', labelKey: 'activities' },
  { route: 'ActionLists', icon: 'list-outline', labelKey: 'actionLists' },
  { route: 'DailyReport', icon: 'document-text-outline', labelKey: 'report' },
  { route: 'Handbook', icon: 'folder-open-outline', labelKey: 'handbook' },
  { route: 'Knowledge', icon: 'bulb-outline', labelKey: 'knowledge' },
  { route: 'Products', icon: 'cube-outline', labelKey: 'products' },
  { route: 'TaskStats', icon: 'stats-chart-outline', labelKey: 'taskStats' },
] as const;

export function ShortcutGrid(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useIsNarrowLayout() ? 3 : 4;

  return (
    <>
      <SectionHeader title={t('dashboard.tools')} />
      <Card style={styles.grid}>
        {SHORTCUTS.map(({ route, icon, labelKey }) => (
          <Touchable
            key={route}
            onPress={() => navigation.navigate(route)}
            style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <Avatar icon={icon} />
            <AppText variant="caption" isCentered style={styles.label}>
              {t(`dashboard.shortcuts.${labelKey}`)}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  tile: { alignItems: 'center', gap: 6, paddingVertical: SPACING.sm },
  label: { fontWeight: '600' },
});
