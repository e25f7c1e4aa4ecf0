import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** What stands in for data that hasn't come. A failed read is never shown as an empty screen. */
export function Waiting({ failed, onRetry }: { failed: boolean; onRetry(): void }) {
  if (!failed) {
    return <Skeleton />;
  }
  return (
    <Notice problem text="This could not be loaded. Nothing has been changed.">
      <Button kind="secondary" label="Try again" onPress={onRetry} />
    </Notice>
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}) {
  return query.isSuccess ? children(query.data) : <Waiting failed={query.isError} onRetry={query.refetch} />;
}
