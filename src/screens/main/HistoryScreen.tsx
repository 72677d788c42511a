import { FlatList } from 'react-native';

import { EmptyState } from '../../components/characters/EmptyState';
import { PastChallengeCard } from '../../components/history/PastChallengeCard';
import { PendingScreen } from '../../components/layout/PendingScreen';
import { Screen, useContentPadding } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Card } from '../../components/ui/Card';
import { selectVisibleHistory } from '../../domain/premium/gates';
import { formatCount } from '../../domain/quantityText';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsPremium } from '../../hooks/useStoreValues';
import type { AppScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

const TITLE = 'History';

export function HistoryScreen({ navigation }: AppScreenProps<'History'>) {
  const history = useAsyncValue(
    useAppStore('challenge', state => state.fetchHistory)
  );
  const isPremium = useIsPremium();
  const contentPadding = useContentPadding();
  const goBack = useGoBack();

  if (history.status !== 'loaded') {
    return (
      <PendingScreen
        title={TITLE}
        isLoading={history.status === 'loading'}
        onRetry={history.retry}
      />
    );
  }
  const visibleChallenges = selectVisibleHistory(history.value, isPremium);
  const lockedCount = history.value.length - visibleChallenges.length;

  return (
    <Screen header={<ScreenHeader title={TITLE} />} isScrollable={false}>
      <FlatList
        data={visibleChallenges}
        renderItem={({ item }) => <PastChallengeCard challenge={item} />}
        ListEmptyComponent={
          <EmptyState
            pose="slacking"
            title="No past challenges yet"
            message="Your challenge moves here once it ends."
            action={{ label: 'Back to today', onPress: goBack }}
          />
        }
        ListFooterComponent={
          lockedCount > 0 ? (
            <Card>
              <EmptyState
                buddyId="standard"
                title={formatCount(lockedCount, 'earlier challenge')}
                message="Everything is safe on your phone, and Premium shows it all."
                action={{
                  label: 'See Premium',
                  onPress: () => navigation.navigate('Paywall'),
                }}
              />
            </Card>
          ) : null
        }
        initialNumToRender={6}
        windowSize={3}
        contentContainerStyle={[
          contentPadding,
          { flexGrow: 1, gap: SPACING.md },
        ]}
      />
    </Screen>
  );
}
