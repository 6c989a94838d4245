import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { ActivitySummary } from '@/database/repositories/activityLists';
import type { ActivityType } from '@/domain/activity';
import { useDateFormatter } from '@/hooks/useLocale';
import { joinDetails } from '@/utils/text';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { HighlightedText } from '../ui/HighlightedText';
import type { IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const ACTIVITY_ICONS: Record<ActivityType, IconName> = {
  visit: 'walk-outline',
  proposal: 'document-text-outline',
  negotiation: 'chatbubbles-outline',
  call: 'call-outline',
  other: 'ellipsis-horizontal',
};

interface ActivityRowProps {
  activity: ActivitySummary;
  /** Uses the customer's name as the title, in a list that covers several customers. */
  showsCustomer?: boolean;
  /** Removes the line limit of the content. */
  showsFullContent?: boolean;
  /** For a list that covers one day. */
  isDateHidden?: boolean;
  searchText?: string;
}

export const ActivityRow = memo(function ActivityRow({
  activity,
  showsCustomer,
  showsFullContent,
  isDateHidden,
  searchText = '',
}: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatTime } = useDateFormatter();
  const typeLabel = t(`activities.types.${activity.type}`);
  const timeText = isDateHidden ? formatTime(activity.occurredAt) : formatDateTime(activity.occurredAt);

  return (
    <Touchable
      onPress={() => navigation.navigate('ActivityForm', { activityId: activity.id })}
      style={styles.row}
    >
      <Avatar icon={ACTIVITY_ICONS[activity.type]} />
      <View style={styles.text}>
        <View style={!showsCustomer && styles.inlineHeading}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {showsCustomer ? (
              <HighlightedText text={activity.customerName} searchText={searchText} />
            ) : (
              typeLabel
            )}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([showsCustomer && typeLabel, timeText])}
          </AppText>
        </View>
        {activity.content !== '' && (
          <AppText numberOfLines={showsFullContent ? undefined : 3}>
            <HighlightedText text={activity.content} searchText={searchText} isExcerpt />
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  inlineHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
