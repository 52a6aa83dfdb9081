import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { Screen } from '../../components/Screen';
import { useIsFamilySelected, useSelectedStudent } from '../../context/StudentsContext';
import { FamilyOverview } from '../family/FamilyOverview';
import { HomeHeader } from './HomeHeader';
import { StudentOverview } from './StudentOverview';

export function HomeScreen() {
  const queryClient = useQueryClient();
  const student = useSelectedStudent();
  const isFamily = useIsFamilySelected();

  const refreshHome = () => {
    const cardsKey = isFamily
      ? queryKeys.familyOverview
      : queryKeys.studentResource(student.id, 'summary');
    return Promise.all(
      [cardsKey, queryKeys.students, queryKeys.notifications].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
  };

  return (
    <Screen header={<HomeHeader />} onRefresh={refreshHome} testID="home-screen">
      {isFamily ? <FamilyOverview /> : <StudentOverview />}
    </Screen>
  );
}
