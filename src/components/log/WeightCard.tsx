import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addCalendarDays, type LocalDate } from '../../domain/calendar';
import { weightSchema } from '../../domain/challenge/formSchemas';
import { MEASUREMENT_LIMITS } from '../../domain/challenge/measurements';
import type { WeightEntry } from '../../domain/challenge/types';
import {
  clampNumber,
  fromTenths,
  subtractExactly,
  toTenths,
} from '../../domain/numbers';
import { formatDecimal, formatKg } from '../../domain/quantityText';
import { useServices } from '../../hooks/useAppRuntime';
import { useToday } from '../../hooks/useStoreValues';
import { SPACING } from '../../theme/tokens';
import { TEXT_STYLES } from '../../theme/typography';
import { formatDate } from '../../utils/dateText';
import { FieldMessage } from '../forms/FieldMessage';
import { TextInput, type TextInputProps } from '../forms/TextInput';
import { Row } from '../layout/Row';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { WeightRuler } from './WeightRuler';

interface WeightCardProps {
  inputRef: TextInputProps['ref'];
  text: string;
  error: string | undefined;
  /** The entry that the weight is compared with. */
  previousEntry: WeightEntry | undefined;
  onChangeText: (text: string) => void;
}

const { min: MIN_KG, max: MAX_KG } = MEASUREMENT_LIMITS.weight;
// Nunito's advance widths as multiples of the font size, with room for the caret.
const DIGIT_EMS = 0.61;
const SEPARATOR_EMS = 0.3;
/** The margins, both steppers and the unit. */
const RESERVED_WIDTH = 188;

function measureEms(text: string): number {
  const separatorCount = text.match(/[.,]/g)?.length ?? 0;
  return Math.max(
    1,
    (text.length - separatorCount) * DIGIT_EMS + separatorCount * SEPARATOR_EMS
  );
}

function describeChange(
  weightKg: number,
  previousEntry: WeightEntry | undefined,
  today: LocalDate
): string {
  if (!previousEntry) return 'Your first day';
  const changeKg = subtractExactly(weightKg, previousEntry.weightKg);
  const reference =
    previousEntry.date === addCalendarDays(today, -1)
      ? 'yesterday'
      : formatDate(previousEntry.date);
  if (changeKg === 0) return `Same as ${reference}`;
  return `${formatKg(Math.abs(changeKg))} ${changeKg < 0 ? 'less' : 'more'} than ${reference}`;
}

/** The keyboard, the steppers and the ruler all edit `text`. */
export function WeightCard({
  inputRef,
  text,
  error,
  previousEntry,
  onChangeText,
}: WeightCardProps) {
  const { haptics } = useServices();
  const today = useToday();
  const maxInputWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const fontSize = clampNumber(
    maxInputWidth / measureEms(text),
    TEXT_STYLES.heading.fontSize,
    TEXT_STYLES.display.fontSize
  );
  const inputWidth = Math.min(maxInputWidth, fontSize * measureEms(text));

  // While the text is incomplete or invalid, the controls stay at the last valid weight.
  const typedKg = weightSchema.safeParse(text).data;
  const [weightKg, setWeightKg] = useState(typedKg ?? MIN_KG);
  if (typedKg !== undefined && typedKg !== weightKg) setWeightKg(typedKg);
  const tenths = toTenths(weightKg);

  function handleTenthsChange(newTenths: number) {
    const newText = formatDecimal(
      clampNumber(fromTenths(newTenths), MIN_KG, MAX_KG)
    );
    if (newText !== text) haptics.playSelection();
    onChangeText(newText);
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs" justify="space-between" style={styles.controls}>
        <IconButton
          icon="remove"
          label="Decrease by 0.1 kg"
          variant="tinted"
          color="primary"
          onPress={() => handleTenthsChange(tenths - 1)}
        />
        <View style={styles.value}>
          <TextInput
            ref={inputRef}
            label="Weight"
            accessibilityHint={error}
            value={text}
            onChangeText={onChangeText}
            keyboardType="decimal-pad"
            maxFontSizeMultiplier={1}
            style={[styles.input, { fontSize, width: inputWidth }]}
          />
          <Text
            variant="heading"
            color="neutral"
            maxFontSizeMultiplier={1}
            style={{ marginTop: fontSize * 0.45 }}
          >
            kg
          </Text>
        </View>
        <IconButton
          icon="add"
          label="Increase by 0.1 kg"
          variant="tinted"
          color="primary"
          onPress={() => handleTenthsChange(tenths + 1)}
        />
      </Row>
      {error ? (
        <FieldMessage error={error} />
      ) : (
        <Badge
          tone="neutral"
          label={describeChange(weightKg, previousEntry, today)}
        />
      )}
      <WeightRuler tenths={tenths} onChange={handleTenthsChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md },
  controls: { alignSelf: 'stretch', marginBottom: -SPACING.md },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  input: { height: 80, textAlign: 'center' },
});
