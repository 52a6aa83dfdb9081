import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { GroupedCell } from './GroupedCell';
import { SectionTitle } from './SectionTitle';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  action?: ReactNode;
}

/** A card with one row for each child. A list without a bound on its length uses `GroupedList`. */
export function ListSection({ title, action, children }: ListSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} action={action} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <GroupedCell key={row.key} index={index} rowCount={rows.length}>
            {row}
          </GroupedCell>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
