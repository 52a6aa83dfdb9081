import type { ReactNode } from 'react';

import { TabHeader } from '../../components/TabHeader';
import { useSession } from '../../context/SessionContext';
import { ChildPill } from './ChildPill';

/** The header of a tab that shows one student's records. A parent switches child from it. */
export function StudentTabHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  const { role } = useSession();
  return (
    <TabHeader
      title={title}
      trailing={
        <>
          {role === 'parent' && <ChildPill />}
          {trailing}
        </>
      }
    />
  );
}
