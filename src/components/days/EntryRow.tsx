import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface EntryRowProps {
  kind: 'weight' | 'waist';
  /** Undefined when nothing was logged. */
  value: string | undefined;
  subtitle?: string;
}

const HEADINGS = {
  weight: { icon: 'scale', tone: 'primary', title: 'Your weight' },
  waist: { icon: 'body', tone: 'warning', title: 'Your waist' },
} as const;

export function EntryRow({ kind, value, subtitle }: EntryRowProps) {
  return (
    <ListRow
      {...HEADINGS[kind]}
      subtitle={subtitle}
      trailing={
        value ? (
          <Text variant="subheading">{value}</Text>
        ) : (
          <Text variant="small" color="neutral">
            Not logged
          </Text>
        )
      }
    />
  );
}
