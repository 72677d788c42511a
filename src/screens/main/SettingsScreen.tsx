import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PLAN_LABELS } from '../../components/paywall/planLabels';
import { AbandonRow } from '../../components/settings/AbandonRow';
import { CharacterRow } from '../../components/settings/CharacterRow';
import { DeleteAllRow } from '../../components/settings/DeleteAllRow';
import { HealthRow } from '../../components/settings/HealthRow';
import { ReminderRows } from '../../components/settings/ReminderRows';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { DOCUMENTS } from '../../content/documents';
import { canEditSetup } from '../../domain/challenge/timeline';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useActiveRecord, useToday } from '../../hooks/useStoreValues';
import type { AppScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

interface SectionProps {
  title: string;
  children: ReactNode;
}

const DOCUMENT_ROWS = [
  { documentId: 'privacyPolicy', icon: 'shield-checkmark', tone: 'success' },
  { documentId: 'medicalNotice', icon: 'medkit', tone: 'warning' },
  { documentId: 'terms', icon: 'document-text', tone: 'neutral' },
] as const;

export function SettingsScreen({ navigation }: AppScreenProps<'Settings'>) {
  const record = useActiveRecord();
  const today = useToday();
  const plan = useAppStore('premium', state => state.plan);

  function handleAbandoned() {
    // Abandoning waits for a health sync, so the user may have moved on.
    if (navigation.isFocused()) navigation.popTo('Home');
  }

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <Section title="Every day">
        <HealthRow />
        <ReminderRows />
        <CharacterRow />
        <ListRow icon="scale" tone="neutral" title="Units" value="kg and cm" />
      </Section>
      <Section title="Weighmate">
        <ListRow
          icon="star"
          tone="warning"
          title="Premium"
          value={plan ? PLAN_LABELS[plan].name : 'Free plan'}
          onPress={() => navigation.navigate('Paywall')}
        />
        {DOCUMENT_ROWS.map(({ documentId, ...appearance }) => (
          <ListRow
            key={documentId}
            {...appearance}
            title={DOCUMENTS[documentId].title}
            onPress={() => navigation.navigate('Document', { documentId })}
          />
        ))}
      </Section>
      <Section title="Start over">
        {record && canEditSetup(record, today) && (
          <ListRow
            icon="create"
            tone="primary"
            title="Edit setup"
            subtitle="Only on your first day."
            onPress={() => navigation.navigate('Setup', { mode: 'edit' })}
          />
        )}
        {record && <AbandonRow onAbandoned={handleAbandoned} />}
        <DeleteAllRow />
      </Section>
    </Screen>
  );
}

function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        variant="caption"
        color="neutral"
        style={styles.sectionTitle}
      >
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  sectionTitle: { marginLeft: SPACING.xs },
});
