import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/activities/ActivityRow';
import { CustomerRow } from '@/components/customers/CustomerRow';
import { CustomerStatusBadge } from '@/components/customers/CustomerStatus';
import { describeDocument } from '@/components/handbook/describeDocument';
import { KnowledgeRow } from '@/components/knowledge/KnowledgeRow';
import { OrderRow } from '@/components/orders/OrderRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { Avatar } from '@/components/ui/Avatar';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { ListRow } from '@/components/ui/ListRow';
import type { MatchedCustomer } from '@/database/repositories/customerSearch';
import type { DocumentSummary } from '@/database/repositories/documents';
import type { SearchResult } from '@/database/repositories/globalSearch';
import { isImageType } from '@/domain/document';

/** The subtitle is the field that matched, or the address when the name matched. */
function MatchedCustomerRow({
  customer,
  searchText,
}: {
  customer: MatchedCustomer;
  searchText: string;
}): ReactNode {
  const { t } = useTranslation();
  const { match } = customer;
  return (
    <CustomerRow
      customer={customer}
      searchText={searchText}
      subtitle={
        match === null || match.field === 'name' ? (
          customer.address
        ) : (
          <>
            {match.field === 'customValue' ? customer.customLabel : t(`customers.fields.${match.field}`)}
            {': '}
            <HighlightedText text={match.value} searchText={searchText} isExcerpt />
          </>
        )
      }
      trailing={customer.status !== 'ongoing' && <CustomerStatusBadge status={customer.status} />}
    />
  );
}

function DocumentRow({ document, searchText }: { document: DocumentSummary; searchText: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = describeDocument(document, t);
  return (
    <ListRow
      leading={<Avatar icon={isImageType(document.mimeType) ? 'image-outline' : 'document-text-outline'} />}
      title={<HighlightedText text={document.title} searchText={searchText} />}
      subtitle={<HighlightedText text={subtitle} searchText={searchText} />}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    />
  );
}

export function SearchResultRow({ result }: { result: SearchResult }): ReactNode {
  const { group, record, matchedText } = result;
  switch (group) {
    case 'customers':
      return <MatchedCustomerRow customer={record} searchText={matchedText} />;
    case 'activities':
      return <ActivityRow activity={record} searchText={matchedText} showsCustomer />;
    case 'orders':
      return <OrderRow order={record} searchText={matchedText} />;
    case 'tasks':
      return <TaskRow task={record} searchText={matchedText} />;
    case 'documents':
      return <DocumentRow document={record} searchText={matchedText} />;
    case 'knowledge':
      return <KnowledgeRow entry={record} searchText={matchedText} />;
  }
}
