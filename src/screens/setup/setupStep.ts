import { useEffect } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import type { StackScreenProps } from '@react-navigation/stack';

import type { SetupDraft } from '../../domain/challenge/setupDraft';
import type { SetupParamList } from '../../navigation/routes';

type DraftListener = (changes: Partial<SetupDraft>) => void;

export type SetupStepProps<Name extends keyof SetupParamList> =
  StackScreenProps<SetupParamList, Name> & {
    draft: SetupDraft;
    onDraftChange: DraftListener;
  };

/** Copies typed text to the draft, where it survives going back a step. */
export function useDraftSync<Texts extends Partial<SetupDraft>>(
  subscribe: UseFormSubscribe<Texts>,
  onDraftChange: DraftListener
): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onDraftChange(values),
      }),
    [onDraftChange, subscribe]
  );
}
