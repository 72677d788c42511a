import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Chart } from '../../components/graphs/Chart';
import { EmptyGraphNotice } from '../../components/graphs/EmptyGraphNotice';
import { ForecastCard } from '../../components/graphs/ForecastCard';
import { METRIC_LABELS } from '../../components/graphs/graphLabels';
import { GraphSummary } from '../../components/graphs/GraphSummary';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import type { ChallengeRecord } from '../../domain/challenge/types';
import {
  type GraphMetric,
  listGraphPoints,
  RECENT_DAY_COUNT,
} from '../../domain/graph/graphPoints';
import { canViewGraphRange, type GraphRange } from '../../domain/premium/gates';
import { useChallengeDays } from '../../hooks/useChallengeDays';
import { useIsPremium } from '../../hooks/useStoreValues';
import type { AppScreenProps } from '../../navigation/routes';

const TITLE = 'Graphs';

const METRIC_OPTIONS = (['weight', 'waist', 'steps'] as const).map(value => ({
  value,
  label: METRIC_LABELS[value].name,
}));

const RANGE_OPTIONS: { value: GraphRange; label: string }[] = [
  { value: 'recent', label: `${RECENT_DAY_COUNT} days` },
  { value: 'whole', label: 'Whole challenge' },
];

export function GraphsScreen({ route }: AppScreenProps<'Graphs'>) {
  return (
    <RecordLoader challengeId={route.params.challengeId} title={TITLE}>
      {record => <Graphs record={record} />}
    </RecordLoader>
  );
}

function Graphs({ record }: { record: ChallengeRecord }) {
  const { challenge } = record;
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const [metric, setMetric] = useState<GraphMetric>('weight');
  const [requestedRange, setRequestedRange] = useState<GraphRange>('whole');
  const range = canViewGraphRange(requestedRange, isPremium)
    ? requestedRange
    : 'recent';
  const days = useChallengeDays(record);
  const points = useMemo(
    () => listGraphPoints(record, days, metric, range),
    [record, days, metric, range]
  );

  function handleRangePress(value: GraphRange) {
    setRequestedRange(value);
    if (!canViewGraphRange(value, isPremium)) navigation.navigate('Paywall');
  }

  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <SegmentedControl
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      {points.every(point => point.userValue === null) && (
        <EmptyGraphNotice challenge={challenge} metric={metric} />
      )}
      <Card>
        <Chart
          key={`${metric}:${range}`}
          metric={metric}
          points={points}
          goalKg={metric === 'weight' ? challenge.goalWeightKg : null}
          buddyName={BUDDY_PROFILES[challenge.buddyId].name}
        />
        <Row wraps role="radiogroup" aria-label="Period">
          {RANGE_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === range}
              isLocked={!canViewGraphRange(value, isPremium)}
              onPress={() => handleRangePress(value)}
            />
          ))}
        </Row>
      </Card>
      <GraphSummary record={record} metric={metric} points={points} />
      {metric === 'weight' && challenge.status === 'active' && (
        <ForecastCard record={record} />
      )}
    </Screen>
  );
}
