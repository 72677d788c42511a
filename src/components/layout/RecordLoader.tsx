import { type ReactNode, useCallback } from 'react';

import type { ChallengeRecord } from '../../domain/challenge/types';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useLatestRecord } from '../../hooks/useStoreValues';
import { PendingScreen } from './PendingScreen';

interface RecordLoaderProps {
  challengeId: string;
  /** The header title while the record is not available. */
  title: string;
  children: (record: ChallengeRecord) => ReactNode;
}

/** Supplies the latest challenge from the store and an older one from disk. */
export function RecordLoader(props: RecordLoaderProps) {
  const latestRecord = useLatestRecord();
  return latestRecord?.challenge.id === props.challengeId ? (
    props.children(latestRecord)
  ) : (
    <StoredRecordLoader {...props} />
  );
}

function StoredRecordLoader({
  challengeId,
  title,
  children,
}: RecordLoaderProps) {
  const fetchRecord = useAppStore('challenge', state => state.fetchRecord);
  const record = useAsyncValue(
    useCallback(() => fetchRecord(challengeId), [challengeId, fetchRecord])
  );
  if (record.status === 'loaded' && record.value) return children(record.value);
  return (
    <PendingScreen
      title={title}
      isLoading={record.status === 'loading'}
      onRetry={record.retry}
    />
  );
}
