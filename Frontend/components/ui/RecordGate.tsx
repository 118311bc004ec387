import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import { commonText } from '../../services/i18n/common';
import { Button } from './Button';
import { navigateHome } from './navigation';
import { Screen } from './Screen';
import { ErrorState, LoadingState, StateMessage } from './StateMessage';

export function NotFoundScreen({ title = commonText.appName }: { title?: string }): ReactElement {
  return (
    <Screen title={title} footer={<Button variant="primary" label={commonText.goHome} onPress={navigateHome} />}>
      <StateMessage icon={SearchX} title={commonText.notFoundTitle} message={commonText.notFoundMessage} />
    </Screen>
  );
}

interface RecordGateProps<Data> {
  title: string;
  query: UseQueryResult<Data | null>;
  children: (record: Data) => ReactNode;
}

/** Renders the loading, error and not-found screens of a query for one record. */
export function RecordGate<Data>({ title, query, children }: RecordGateProps<Data>): ReactNode {
  if (query.data === null) return <NotFoundScreen title={title} />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>{query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <LoadingState />}</Screen>
  );
}
