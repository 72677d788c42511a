import { StyleSheet } from 'react-native';

import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../../domain/calendar';
import {
  getCurrentWaistCm,
  getCurrentWeightKg,
  getMeanWeightKg,
} from '../../domain/challenge/entries';
import {
  getBuddyDay,
  getLatestChallengeDate,
} from '../../domain/challenge/timeline';
import type { ChallengeRecord } from '../../domain/challenge/types';
import type { GraphMetric, GraphPoint } from '../../domain/graph/graphPoints';
import { calculateMean, subtractExactly } from '../../domain/numbers';
import {
  formatChange,
  formatCm,
  formatInteger,
  formatKg,
  formatOptional,
} from '../../domain/quantityText';
import { useToday } from '../../hooks/useStoreValues';
import { SPACING } from '../../theme/tokens';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import { Stat, type StatProps } from '../ui/Stat';

interface GraphSummaryProps {
  record: ChallengeRecord;
  metric: GraphMetric;
  points: GraphPoint[];
}

function listWeightStats(
  record: ChallengeRecord,
  date: LocalDate
): StatProps[] {
  const { startWeightKg, goalWeightKg, status } = record.challenge;
  const weightKg = getCurrentWeightKg(record);
  const lossKg = subtractExactly(startWeightKg, weightKg);
  const remainingKg = subtractExactly(weightKg, goalWeightKg);
  const meanKg = getMeanWeightKg(
    record.weightEntries,
    addCalendarDays(date, 1 - DAYS_PER_WEEK),
    date
  );
  const [lossLabel, remainingLabel] =
    status === 'active' ? ['lost so far', 'to go'] : ['lost', 'from the goal'];
  return [
    {
      value: formatKg(Math.abs(lossKg)),
      label: lossKg < 0 ? 'above start' : lossLabel,
    },
    {
      value: formatKg(Math.abs(remainingKg)),
      label: remainingKg < 0 ? 'past the goal' : remainingLabel,
    },
    { value: formatOptional(meanKg, formatKg), label: '7-day average' },
  ];
}

function listWaistStats(record: ChallengeRecord, date: LocalDate): StatProps[] {
  const { startWaistCm, buddyId } = record.challenge;
  const waistCm = getCurrentWaistCm(record);
  const formatWaistChange = (valueCm: number) =>
    `${formatChange(subtractExactly(valueCm, startWaistCm))} cm`;
  return [
    { value: formatWaistChange(waistCm), label: 'for you' },
    {
      value: formatWaistChange(getBuddyDay(record, date).waistCm),
      label: `for ${BUDDY_PROFILES[buddyId].name}`,
    },
    { value: formatCm(waistCm), label: 'your latest' },
  ];
}

function listStepStats(
  { challenge }: ChallengeRecord,
  points: GraphPoint[],
  today: LocalDate
): StatProps[] {
  const listUserSteps = (days: GraphPoint[]) =>
    days.flatMap(day => day.userValue ?? []);
  const allSteps = listUserSteps(points);
  // Both means cover the same days: those with a complete step count.
  const completeDays = points.filter(
    point => point.date < today && point.userValue !== null
  );
  const userMean = calculateMean(listUserSteps(completeDays));
  const buddyMean = calculateMean(completeDays.map(day => day.buddyValue));
  return [
    { value: formatOptional(userMean, formatInteger), label: 'you, a day' },
    {
      value: formatOptional(buddyMean, formatInteger),
      label: `${BUDDY_PROFILES[challenge.buddyId].name}, a day`,
    },
    {
      value: formatOptional(
        allSteps.length > 0 ? Math.max(...allSteps) : null,
        formatInteger
      ),
      label: 'your best day',
    },
  ];
}

export function GraphSummary({ record, metric, points }: GraphSummaryProps) {
  const today = useToday();
  const date = getLatestChallengeDate(record.challenge, today);
  const listStats = {
    weight: () => listWeightStats(record, date),
    waist: () => listWaistStats(record, date),
    steps: () => listStepStats(record, points, today),
  }[metric];

  return (
    <Row wraps>
      {listStats().map(stat => (
        <Card key={stat.label} style={styles.tile}>
          <Stat {...stat} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.xs },
});
