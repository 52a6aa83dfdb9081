import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../config/spacing';

interface ExamCardProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** The frame of an exam that the student can start or resume. */
export function ExamCard({ children, ...rowProps }: ExamCardProps) {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} leading={<IconTile icon="document-text" />} />
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
