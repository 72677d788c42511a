import { StyleSheet } from 'react-native';

import { getProcessFigures } from '../../domain/challenge/processFigures';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { formatKm, formatOptional } from '../../domain/quantityText';
import { useIsTextLarge } from '../../theme/breakpoints';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Stat, type StatProps } from '../ui/Stat';

interface ProcessPanelProps {
  record: ChallengeRecord;
}

interface FigureProps extends StatProps {
  icon: IconName;
  tone: Tone;
}

export function ProcessPanel({ record }: ProcessPanelProps) {
  const { daysLogged, longestStreak, totalDistanceKm, daysWon } =
    record.finalResult ?? getProcessFigures(record);
  return (
    <Card style={styles.grid}>
      <Figure
        icon="calendar"
        tone="primary"
        value={String(daysLogged)}
        label={daysLogged === 1 ? 'day logged' : 'days logged'}
      />
      <Figure
        icon="flame"
        tone="warning"
        value={String(longestStreak)}
        label="longest streak"
      />
      <Figure
        icon="footsteps"
        tone="success"
        value={formatOptional(totalDistanceKm, formatKm)}
        label={totalDistanceKm === null ? 'no distance recorded' : 'walked'}
      />
      <Figure
        icon="trophy"
        tone="primary"
        value={String(daysWon)}
        label={daysWon === 1 ? 'day won' : 'days won'}
      />
    </Card>
  );
}

function Figure({ icon, tone, ...stat }: FigureProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Row style={{ width: isTextLarge ? '100%' : '50%' }}>
      <IconCircle icon={icon} tone={tone} />
      <Stat {...stat} align="left" />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: SPACING.md,
  },
});
