import { ErrorState } from '../characters/EmptyState';
import { Spinner } from '../ui/Spinner';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface PendingScreenProps {
  title: string;
  isLoading: boolean;
  onRetry: () => void;
}

/** Stands in for a screen whose stored data is loading or failed to load. */
export function PendingScreen({
  title,
  isLoading,
  onRetry,
}: PendingScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isLoading ? (
        <Spinner label="Loading…" />
      ) : (
        <ErrorState
          title="We couldn’t load this"
          message="Everything you saved is still on your phone."
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}
