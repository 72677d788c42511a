import type { StackScreenProps } from '@react-navigation/stack';

import type { DocumentId } from '../content/documents';
import type { LocalDate } from '../domain/calendar';
import type { StartMeasurements } from '../domain/challenge/formSchemas';
import type { SetupMode } from '../domain/challenge/setupDraft';
import type { ChallengeSetup } from '../domain/challenge/types';

export type AppParamList = {
  Notice: undefined;
  HealthPermission: undefined;
  Home: undefined;
  Setup: { mode: SetupMode };
  Log: { date: LocalDate } | undefined;
  Graphs: { challengeId: string };
  DailyResults: { challengeId: string };
  DayDetails: { challengeId: string; date: LocalDate };
  FinalResult: { challengeId: string };
  History: undefined;
  Paywall: undefined;
  Settings: undefined;
  Document: { documentId: DocumentId };
};

/** Each step receives the validated values of the steps before it. */
export type SetupParamList = {
  Measurements: undefined;
  Goal: StartMeasurements;
  Buddy: Omit<ChallengeSetup, 'buddyId'>;
};

export type AppScreenProps<Name extends keyof AppParamList> = StackScreenProps<
  AppParamList,
  Name
>;
