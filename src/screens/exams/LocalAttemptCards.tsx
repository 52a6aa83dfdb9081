import { isOpen } from '../../api/exams/localAttempt';
import { ListSection } from '../../components/ListSection';
import { useLocalAttempts } from '../../hooks/useLocalAttempts';
import { QueuedAttemptRow } from './ExamRows';
import { OpenAttemptCard } from './OpenAttemptCard';

/** A card for each attempt that this phone holds. It needs nothing from the server. */
export function LocalAttemptCards() {
  return useLocalAttempts().attempts.map((attempt) =>
    isOpen(attempt) ? (
      <OpenAttemptCard key={attempt.id} attempt={attempt} />
    ) : (
      <ListSection key={attempt.id}>
        <QueuedAttemptRow attempt={attempt} />
      </ListSection>
    ),
  );
}
