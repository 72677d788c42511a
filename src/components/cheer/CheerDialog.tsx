import { StyleSheet, View } from 'react-native';

import {
  CHEER_KEYS_BY_MOOD,
  CHEER_TEXTS,
  type CheerKey,
} from '../../domain/buddy/cheerOptions';
import { type Cheer, getCheerReply } from '../../domain/buddy/cheers';
import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import type { BuddyDay } from '../../domain/buddy/types';
import { getBodyStage } from '../../domain/challenge/bodyStage';
import type { Challenge } from '../../domain/challenge/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore, useServices } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { BuddyCharacter } from '../characters/Character';
import { Confetti } from '../scene/Confetti';
import { Button } from '../ui/Button';
import { CANCEL_ACTION, Dialog } from '../ui/Dialog';
import { CheerExchange } from './CheerExchange';

interface CheerDialogProps {
  challenge: Challenge;
  buddyDay: BuddyDay;
  /** Today's cheer, once it has been sent. */
  cheer: Cheer | undefined;
  onClose: () => void;
}

export function CheerDialog({
  challenge,
  buddyDay,
  cheer,
  onClose,
}: CheerDialogProps) {
  const { buddyId } = challenge;
  const { name } = BUDDY_PROFILES[buddyId];
  const { portraitTints } = useColors();
  const { haptics } = useServices();
  const sendCheer = useAppStore('challenge', state => state.sendCheer);
  useAnnouncement(cheer && getCheerReply(buddyId, cheer));

  const [handleSend] = useAsyncAction(async (cheerKey: CheerKey) => {
    await sendCheer(cheerKey);
    haptics.playSuccess();
  }, 'Couldn’t send your cheer');

  return (
    <Dialog
      title={cheer ? `You made ${name}’s day` : `Cheer ${name} on`}
      actions={[cheer ? { label: 'Done' } : CANCEL_ACTION]}
      onClose={onClose}
    >
      <View
        style={[styles.portrait, { backgroundColor: portraitTints[buddyId] }]}
      >
        {cheer && <Confetti />}
        <BuddyCharacter
          buddyId={buddyId}
          stage={getBodyStage(challenge, buddyDay.weightKg)}
          pose={cheer ? 'celebrate' : buddyDay.mood}
          height={150}
        />
      </View>
      {cheer ? (
        <CheerExchange buddyId={buddyId} cheer={cheer} />
      ) : (
        <View style={styles.options}>
          {CHEER_KEYS_BY_MOOD[buddyDay.mood].map(cheerKey => (
            <Button
              key={cheerKey}
              variant="secondary"
              label={CHEER_TEXTS[cheerKey]}
              onPress={() => handleSend(cheerKey)}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  portrait: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  options: { gap: SPACING.sm },
});
