import { ListRow } from '../ui/ListRow';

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
      value={value ?? 'Not logged'}
      valueEmphasis={value ? 'high' : 'low'}
    />
  );
}
