import { useNavigation } from '@react-navigation/native';

import { BuddyCard } from '../../components/setup/BuddyCard';
import { SetupStep } from '../../components/setup/SetupStep';
import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import { BUDDY_IDS, type BuddyId } from '../../domain/buddy/types';
import type { ChallengeSetup } from '../../domain/challenge/types';
import { canChooseBuddy } from '../../domain/premium/gates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsPremium } from '../../hooks/useStoreValues';
import type { SetupStepProps } from './setupStep';

interface BuddyScreenProps extends SetupStepProps<'Buddy'> {
  onSubmit: (setup: ChallengeSetup) => Promise<void>;
}

export function BuddyScreen({
  route,
  draft,
  onDraftChange,
  onSubmit,
}: BuddyScreenProps) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  // The draft keeps a locked choice, so a purchase returns with it selected.
  const selectedId = canChooseBuddy(draft.buddyId, isPremium)
    ? draft.buddyId
    : 'beginner';

  const [handleStart, isStarting] = useAsyncAction(
    () => onSubmit({ ...route.params, buddyId: selectedId }),
    'Couldn’t start the challenge'
  );

  function handleSelect(buddyId: BuddyId) {
    onDraftChange({ buddyId });
    if (!canChooseBuddy(buddyId, isPremium)) navigation.navigate('Paywall');
  }

  return (
    <SetupStep
      stepNumber={3}
      title="Who’s coming with you?"
      action={{
        label: `Start with ${BUDDY_PROFILES[selectedId].name}`,
        isBusy: isStarting,
        onPress: handleStart,
      }}
    >
      {BUDDY_IDS.map(buddyId => (
        <BuddyCard
          key={buddyId}
          buddyId={buddyId}
          isSelected={buddyId === selectedId}
          isLocked={!canChooseBuddy(buddyId, isPremium)}
          onPress={() => handleSelect(buddyId)}
        />
      ))}
    </SetupStep>
  );
}
