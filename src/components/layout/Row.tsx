import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  justify?: FlexStyle['justifyContent'];
  /** Moves children that do not fit to a new line, as with large text. */
  wraps?: boolean;
  /** Lays the children out as a column instead. */
  stacks?: boolean;
}

export function Row({
  gap = 'sm',
  justify,
  wraps = false,
  stacks = false,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        {
          rowGap: SPACING[gap],
          columnGap: SPACING[gap],
          justifyContent: justify,
        },
        wraps && styles.wrapping,
        stacks && styles.stacked,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
