import type { SaveConcerns } from '../../domain/challenge/entries';
import type { EntryInput } from '../../domain/challenge/types';
import { subtractExactly } from '../../domain/numbers';
import { formatCm, formatKg } from '../../domain/quantityText';
import { formatDate } from '../../utils/dateText';
import { CANCEL_ACTION, Dialog } from '../ui/Dialog';

interface SaveConfirmationDialogProps {
  entry: EntryInput;
  concerns: SaveConcerns;
  onConfirm: () => void;
  onClose: () => void;
}

function listSentences(
  { date, weightKg, waistCm }: EntryInput,
  { replacedWeight, replacedWaist, conflictingEntry }: SaveConcerns
): string[] {
  const sentences = [];
  if (conflictingEntry) {
    const changeKg = subtractExactly(weightKg, conflictingEntry.weightKg);
    sentences.push(
      `${formatKg(weightKg)} is ${formatKg(Math.abs(changeKg))} ${changeKg < 0 ? 'less' : 'more'} than you logged for ${formatDate(conflictingEntry.date)}.`
    );
  }
  if (replacedWeight?.weightKg === weightKg) {
    sentences.push(
      `Your weight for ${formatDate(date)} stays ${formatKg(weightKg)}.`
    );
  } else if (replacedWeight) {
    sentences.push(
      `${formatDate(date)} already has ${formatKg(replacedWeight.weightKg)}, which will be replaced with ${formatKg(weightKg)}.`
    );
  }
  if (replacedWaist && waistCm !== null) {
    sentences.push(
      `Your waist changes from ${formatCm(replacedWaist.waistCm)} to ${formatCm(waistCm)}.`
    );
  } else if (replacedWeight && waistCm !== null) {
    sentences.push(`A waist of ${formatCm(waistCm)} is added.`);
  }
  return sentences;
}

/** One dialog for both questions: replacing an entry, and an implausible change. */
export function SaveConfirmationDialog({
  entry,
  concerns,
  onConfirm,
  onClose,
}: SaveConfirmationDialogProps) {
  return (
    <Dialog
      title={
        concerns.conflictingEntry ? 'Is this right?' : 'Replace this entry?'
      }
      message={listSentences(entry, concerns).join(' ')}
      actions={[
        {
          label: concerns.replacedWeight ? 'Replace' : 'Yes, save it',
          onPress: onConfirm,
        },
        CANCEL_ACTION,
      ]}
      onClose={onClose}
    />
  );
}
