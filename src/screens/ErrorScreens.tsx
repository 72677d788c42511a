import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '../components/characters/EmptyState';
import { Screen } from '../components/layout/Screen';
import { UnsupportedSchemaError } from '../database/applyMigrations';

interface LaunchErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

const NEWER_DATA_TEXTS = {
  title: 'Weighmate needs an update',
  message:
    'Your data was saved by a newer version and opens again once you update the app.',
};

const UNREADABLE_DATA_TEXTS = {
  title: 'We couldn’t open your data',
  message:
    'Nothing was deleted, so check that your phone has free space and try again.',
};

export function LaunchErrorScreen({ error, onRetry }: LaunchErrorScreenProps) {
  const texts =
    error instanceof UnsupportedSchemaError
      ? NEWER_DATA_TEXTS
      : UNREADABLE_DATA_TEXTS;
  return (
    <Screen>
      <ErrorState {...texts} onRetry={onRetry} />
    </Screen>
  );
}

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still on your phone."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
