import { isFinalMatchDue } from '../../domain/challenge/timeline';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { formatCount, formatKg } from '../../domain/quantityText';
import { type Forecast, forecastWeight } from '../../domain/trend/forecast';
import { findSafetyConcern } from '../../domain/trend/safety';
import { useToday } from '../../hooks/useStoreValues';
import { formatDate } from '../../utils/dateText';
import { SafetyWarning } from '../home/SafetyWarning';
import { ListCard } from '../ui/ListCard';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface ForecastCardProps {
  record: ChallengeRecord;
}

const HEADINGS: Record<Forecast['kind'], ListRowProps> = {
  needsMoreDays: {
    icon: 'hourglass',
    tone: 'primary',
    title: 'Your trend is on its way',
  },
  needsRecentEntry: {
    icon: 'hourglass',
    tone: 'primary',
    title: 'Your trend needs an update',
  },
  goalReached: { icon: 'trophy', tone: 'success', title: 'Goal reached' },
  flat: { icon: 'remove', tone: 'primary', title: 'Holding steady' },
  rising: {
    icon: 'trending-up',
    tone: 'primary',
    title: 'Trending up for now',
  },
  onTrack: { icon: 'flag', tone: 'success', title: 'On track' },
  behind: {
    icon: 'trending-down',
    tone: 'primary',
    title: 'Heading the right way',
  },
};

function describeForecast(forecast: Forecast, goalWeightKg: number): string {
  if (forecast.kind === 'needsMoreDays') {
    return `Log your weight on ${formatCount(forecast.missingDayCount, 'more day')} to see your pace and forecast.`;
  }
  if (forecast.kind === 'needsRecentEntry') {
    return 'Your last entry is over two weeks old, so log a weight to see a forecast.';
  }
  const rate = `${formatKg(Math.abs(forecast.weeklyChangeKg))} a week`;
  const goal = formatKg(goalWeightKg);
  switch (forecast.kind) {
    case 'goalReached':
      return `You’ve made it to ${goal}, so all that’s left is to hold steady.`;
    case 'flat':
      return `Your trend is level at about ${formatKg(forecast.trendWeightKg)}, so there’s no goal date yet.`;
    case 'rising':
      return `Your trend is up ${rate}, so there’s no goal date yet.`;
    case 'onTrack':
      return `Losing ${rate}, you reach ${goal} around ${formatDate(forecast.goalDate)}, in time for your deadline.`;
    case 'behind':
      return `Losing ${rate}, you’ll be about ${formatKg(forecast.deadlineWeightKg)} at your deadline.`;
  }
}

/** Under the safety warning, the warning takes the forecast's place. */
export function ForecastCard({ record }: ForecastCardProps) {
  const today = useToday();
  const safetyConcern = findSafetyConcern(record, today);
  if (safetyConcern) return <SafetyWarning concern={safetyConcern} />;
  if (isFinalMatchDue(record.challenge, today)) return null;

  const forecast = forecastWeight(record, today);
  return (
    <ListCard>
      <ListRow
        {...HEADINGS[forecast.kind]}
        subtitle={describeForecast(forecast, record.challenge.goalWeightKg)}
      />
    </ListCard>
  );
}
