import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderBar } from '../../components/HeaderBar';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { radii, sizes, spacing } from '../../config/spacing';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { useLinkedStudentsQuery } from '../../hooks/useLinkedStudentsQuery';
import { SummarySkeleton } from '../home/SummarySkeleton';

/** Stands in for Home between the sign-in and the first list of linked students. */
export function StudentsLoadingScreen() {
  const { t } = useTranslation();
  const query = useLinkedStudentsQuery();
  const confirmSignOut = useConfirmSignOut();

  const header = (
    <HeaderBar>
      {!query.isError && (
        <>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="45%" height={16} />
            <Skeleton width="60%" height={12} />
          </View>
        </>
      )}
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {() => <SummarySkeleton />}
      </QueryState>
      {query.isError && <TextButton label={t('settings.signOut')} onPress={confirmSignOut} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
});
