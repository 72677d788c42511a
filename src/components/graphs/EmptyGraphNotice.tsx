import { useNavigation } from '@react-navigation/native';

import type { Challenge } from '../../domain/challenge/types';
import type { GraphMetric } from '../../domain/graph/graphPoints';
import { BuddyQuote } from '../characters/BuddyQuote';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

interface EmptyGraphNoticeProps {
  challenge: Challenge;
  metric: GraphMetric;
}

const MESSAGES: Record<GraphMetric, string> = {
  weight: 'No weight was logged on these days, so the graph has only my line.',
  waist: 'No waist was logged on these days, so the graph has only my line.',
  steps: 'No steps were recorded on these days, so the graph has only my line.',
};

export function EmptyGraphNotice({ challenge, metric }: EmptyGraphNoticeProps) {
  const navigation = useNavigation();
  const action =
    metric === 'steps'
      ? {
          label: 'Check health data',
          onPress: () => navigation.navigate('Settings'),
        }
      : { label: 'Add an entry', onPress: () => navigation.navigate('Log') };

  return (
    <Card>
      <BuddyQuote buddyId={challenge.buddyId} line={MESSAGES[metric]} />
      {challenge.status === 'active' && (
        <Button variant="secondary" {...action} />
      )}
    </Card>
  );
}
