import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Card } from '../../components/ui/Card';
import { CardHeader } from '../../components/ui/CardHeader';
import { Text } from '../../components/ui/Text';
import { DOCUMENTS } from '../../content/documents';
import type { AppScreenProps } from '../../navigation/routes';

export function DocumentScreen({ route }: AppScreenProps<'Document'>) {
  const { title, summary, sections } = DOCUMENTS[route.params.documentId];
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <Text variant="speech">{summary}</Text>
      {sections.map(({ heading, body }) => (
        <Card key={heading}>
          <CardHeader title={heading} />
          <Text color="neutral">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
