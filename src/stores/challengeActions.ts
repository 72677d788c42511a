import { getOccasionLine } from '../domain/buddy/occasionLine';
import type { LocalDate } from '../domain/calendar';
import {
  findNewStage,
  getSaveOccasion,
} from '../domain/challenge/saveFeedback';
import { abandonRecord, finishRecord } from '../domain/challenge/transitions';
import type {
  ChallengeRecord,
  ChallengeSetup,
  EntryInput,
} from '../domain/challenge/types';
import type { MatchContext } from '../domain/match/challengeDays';
import type { AppServices } from '../services/AppServices';
import type { AppStores } from './appStores';
import { requireActiveRecord } from './challengeStore';
import { selectHasHealthAccess } from './healthStore';

/** Changes to a challenge, together with their effects on the other stores. */
export function createChallengeActions(
  { haptics }: AppServices,
  { challenge, clock, feedback, health, reminder }: AppStores
) {
  const rebuildReminders = () => void reminder.getState().rebuildReminders();

  function handleChallengeStarted() {
    clock.getState().updateClock();
    feedback.setState(feedback.getInitialState());
    haptics.playSuccess();
    rebuildReminders();
    void health.getState().syncActivity();
  }

  async function endChallenge(
    endRecord: (
      record: ChallengeRecord,
      context: MatchContext
    ) => ChallengeRecord
  ) {
    // Read first: values synced before midnight count only for an unfinished day.
    const { today } = clock.getState();
    await health.getState().syncActivity();
    const context = {
      today,
      hasHealthAccess: selectHasHealthAccess(health.getState()),
    };
    await challenge
      .getState()
      .endChallenge(record => endRecord(record, context));
    rebuildReminders();
  }

  return {
    startChallenge: async (setup: ChallengeSetup) => {
      await challenge.getState().startChallenge(setup);
      handleChallengeStarted();
    },

    replaceChallenge: async (setup: ChallengeSetup) => {
      await challenge.getState().replaceChallenge(setup);
      handleChallengeStarted();
    },

    finishChallenge: () => endChallenge(finishRecord),

    abandonChallenge: () => endChallenge(abandonRecord),

    /** Returns the buddy's reaction. */
    saveEntry: async (entry: EntryInput): Promise<string> => {
      const recordBefore = requireActiveRecord(challenge.getState());
      await challenge.getState().saveEntry(entry);
      const recordAfter = requireActiveRecord(challenge.getState());
      const { today } = clock.getState();
      haptics.playSuccess();
      rebuildReminders();
      feedback
        .getState()
        .setStageChange(findNewStage(recordBefore, recordAfter, today));
      const occasion = getSaveOccasion(recordAfter, entry.date, today);
      return getOccasionLine(recordAfter.challenge, occasion, entry.date);
    },

    deleteEntry: async (date: LocalDate) => {
      await challenge.getState().deleteEntry(date);
      feedback.getState().setStageChange(null);
      rebuildReminders();
    },
  };
}
