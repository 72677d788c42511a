import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';

import { BuddyAvatar } from '../../components/characters/Avatar';
import { BuddyQuote } from '../../components/characters/BuddyQuote';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DeleteEntryButton } from '../../components/log/DeleteEntryButton';
import { SaveConfirmationDialog } from '../../components/log/SaveConfirmationDialog';
import { useEntryForm } from '../../components/log/useEntryForm';
import { WaistCard } from '../../components/log/WaistCard';
import { WeekStrip } from '../../components/log/WeekStrip';
import { WeightCard } from '../../components/log/WeightCard';
import { Button } from '../../components/ui/Button';
import { showToast } from '../../components/ui/Toast';
import { getOccasionLine } from '../../domain/buddy/occasionLine';
import { findByDate, type LocalDate } from '../../domain/calendar';
import {
  canDeleteEntry,
  findPreviousEntry,
  findSaveConcerns,
  type SaveConcerns,
} from '../../domain/challenge/entries';
import type { ChallengeRecord, EntryInput } from '../../domain/challenge/types';
import { formatKg } from '../../domain/quantityText';
import { useActions } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { useActiveRecord } from '../../hooks/useStoreValues';
import type { AppScreenProps } from '../../navigation/routes';

interface EntryFormProps {
  record: ChallengeRecord;
  initialDate: LocalDate | undefined;
}

interface PendingSave {
  entry: EntryInput;
  concerns: SaveConcerns;
}

export function LogScreen({ route }: AppScreenProps<'Log'>) {
  const record = useActiveRecord();
  const goBack = useGoBack();

  // Ending a challenge waits for a health sync, during which Log can be opened.
  useEffect(() => {
    if (!record) goBack();
  }, [goBack, record]);

  return (
    record && <EntryForm record={record} initialDate={route.params?.date} />
  );
}

function EntryForm({ record, initialDate }: EntryFormProps) {
  const { challenge, weightEntries, waistEntries } = record;
  const actions = useActions();
  const { form, date, hasChanges, selectDate } = useEntryForm(
    record,
    initialDate
  );
  const { discardDialog, isLeaving, leaveWithoutPrompt } = useDiscardGuard(
    hasChanges,
    useGoBack()
  );
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);
  const existingEntry = findByDate(weightEntries, date);

  const [saveEntry, isSaving] = useAsyncAction(async (entry: EntryInput) => {
    const reaction = await actions.saveEntry(entry);
    showToast({
      title: `Saved ${formatKg(entry.weightKg)}`,
      message: reaction,
      leading: <BuddyAvatar buddyId={challenge.buddyId} />,
    });
    leaveWithoutPrompt();
  }, 'Couldn’t save your entry');

  const handleSave = form.handleSubmit(async values => {
    const entry = { ...values, date };
    const concerns = findSaveConcerns(record, entry);
    if (concerns) setPendingSave({ entry, concerns });
    else await saveEntry(entry);
  });

  return (
    <Screen
      header={
        <ScreenHeader title="Log weight" backVariant="close">
          {existingEntry && !isLeaving && canDeleteEntry(challenge, date) && (
            <DeleteEntryButton
              entry={existingEntry}
              waistEntries={waistEntries}
              onDeleted={leaveWithoutPrompt}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <Button
          label="Save"
          isBusy={isSaving || isLeaving}
          onPress={handleSave}
        />
      }
    >
      <WeekStrip record={record} selectedDate={date} onSelect={selectDate} />
      <Controller
        control={form.control}
        name="weightKg"
        render={({ field, fieldState }) => (
          <WeightCard
            inputRef={field.ref}
            text={field.value}
            error={fieldState.error?.message}
            previousEntry={findPreviousEntry(weightEntries, date)}
            onChangeText={field.onChange}
          />
        )}
      />
      <WaistCard
        control={form.control}
        waistEntries={waistEntries}
        date={date}
      />
      <BuddyQuote
        buddyId={challenge.buddyId}
        line={getOccasionLine(challenge, 'weighingTip', date)}
      />
      {pendingSave && (
        <SaveConfirmationDialog
          {...pendingSave}
          onConfirm={() => saveEntry(pendingSave.entry)}
          onClose={() => setPendingSave(null)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
