import { useNavigation } from '@react-navigation/native';

import { getOccasionLine } from '../../domain/buddy/occasionLine';
import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import type { DatedRow } from '../../domain/calendar';
import { findFinalWaistEntry } from '../../domain/challenge/finalMatch';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { formatCm, formatKg } from '../../domain/quantityText';
import { useActions } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToday } from '../../hooks/useStoreValues';
import { formatRelativeDate } from '../../utils/dateText';
import { EntryRow } from '../days/EntryRow';
import { HealthBanner } from '../home/HealthBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { Text } from '../ui/Text';
import { ResultLayout } from './ResultLayout';

interface FinalWeighInProps {
  record: ChallengeRecord;
}

export function FinalWeighIn({ record }: FinalWeighInProps) {
  const { challenge } = record;
  const navigation = useNavigation();
  const today = useToday();
  const [handleReveal, isRevealing] = useAsyncAction(
    useActions().finishChallenge,
    'Couldn’t finish the challenge'
  );
  const weightEntry = record.weightEntries.at(-1);
  const waistEntry = findFinalWaistEntry(record);
  const formatEntryDate = (entry: DatedRow | undefined) =>
    entry && formatRelativeDate(entry.date, today);

  return (
    <ResultLayout
      record={record}
      title="Final match"
      line={getOccasionLine(challenge, 'finalWeighIn', challenge.deadline)}
      footer={
        <Button
          label="Reveal the result"
          isBusy={isRevealing}
          onPress={handleReveal}
        />
      }
    >
      <ListCard>
        <EntryRow
          kind="weight"
          value={weightEntry && formatKg(weightEntry.weightKg)}
          subtitle={formatEntryDate(weightEntry)}
        />
        <EntryRow
          kind="waist"
          value={waistEntry && formatCm(waistEntry.waistCm)}
          subtitle={formatEntryDate(waistEntry)}
        />
      </ListCard>
      <HealthBanner />
      {!waistEntry && (
        <Banner
          icon="information-circle"
          tone="warning"
          message={`Without a waist entry after your first day, the waist bout goes to ${BUDDY_PROFILES[challenge.buddyId].name}.`}
        />
      )}
      <Button
        variant="secondary"
        label="Log or correct these"
        isDisabled={isRevealing}
        onPress={() => navigation.navigate('Log')}
      />
      <Text variant="small" color="neutral" align="center">
        These two numbers decide the match. Once you reveal the result, they
        can’t be changed.
      </Text>
    </ResultLayout>
  );
}
