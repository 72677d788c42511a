import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { clampDate, type LocalDate } from '../../domain/calendar';
import { getWeightKgAsOf } from '../../domain/challenge/entries';
import {
  entrySchema,
  type EntryTexts,
} from '../../domain/challenge/formSchemas';
import { getLatestChallengeDate } from '../../domain/challenge/timeline';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { formatDecimal } from '../../domain/quantityText';
import { useToday } from '../../hooks/useStoreValues';

function getPrefill(record: ChallengeRecord, date: LocalDate): EntryTexts {
  return {
    weightKg: formatDecimal(getWeightKgAsOf(record, date)),
    waistCm: '',
  };
}

/**
 * The entry's date and fields. Changing the date refills the fields that the user
 * has not edited. An untouched form follows the clock past midnight; one with a
 * chosen date or an edit keeps its date.
 */
export function useEntryForm(
  record: ChallengeRecord,
  initialDate: LocalDate | undefined
) {
  const currentDate = getLatestChallengeDate(record.challenge, useToday());
  const [pinnedDate, setPinnedDate] = useState(initialDate);
  const date = clampDate(
    pinnedDate ?? currentDate,
    record.challenge.startDate,
    currentDate
  );

  const form = useForm({
    resolver: zodResolver(entrySchema),
    values: getPrefill(record, date),
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;
  if (hasChanges && pinnedDate === undefined) setPinnedDate(date);

  return { form, date, hasChanges, selectDate: setPinnedDate };
}
