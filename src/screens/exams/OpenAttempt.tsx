import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { isAnswered, type LocalAttempt } from '../../api/exams/localAttempt';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useExamSync } from '../../context/ExamSyncContext';
import { useServices } from '../../context/ServicesContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { ExamHeader } from './ExamHeader';
import { ExamWarning } from './ExamWarning';
import { QuestionOverview } from './QuestionOverview';
import { QuestionPage } from './QuestionPage';
import { QuestionStrip } from './QuestionStrip';
import { SubmitConfirmation } from './SubmitConfirmation';

type SheetContent = 'overview' | 'submit';

export function OpenAttempt({ attempt }: { attempt: LocalAttempt }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const examSync = useExamSync();
  const answeredFlags = attempt.questions.map(({ id }) => isAnswered(attempt.answers[id]));
  const [currentIndex, setCurrentIndex] = useState(Math.max(0, answeredFlags.indexOf(false)));
  // The content outlasts `isOpen`, so that it does not change while the sheet closes.
  const [sheet, setSheet] = useState({ isOpen: false, content: 'submit' as SheetContent });
  const question = attempt.questions[currentIndex];
  const isLastQuestion = currentIndex === attempt.questions.length - 1;
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  useKeepAwake();

  function openSheet(content: SheetContent): void {
    Keyboard.dismiss();
    setSheet({ isOpen: true, content });
  }

  function closeSheet(): void {
    setSheet({ ...sheet, isOpen: false });
  }

  function showQuestion(index: number): void {
    closeSheet();
    setCurrentIndex(index);
    const position = { number: index + 1, questionCount: attempt.questions.length };
    AccessibilityInfo.announceForAccessibility(t('exams.taking.position', position));
  }

  function submitAttempt(): void {
    closeSheet();
    haptics.playSuccess();
    examSync.submitAttempt(attempt.id);
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('exams.taking.previous')}
        isDisabled={currentIndex === 0}
        onPress={() => showQuestion(currentIndex - 1)}
        style={styles.narrowButton}
      />
      <Button
        label={t(isLastQuestion ? 'exams.submit.confirm' : 'exams.taking.next')}
        onPress={() => (isLastQuestion ? openSheet('submit') : showQuestion(currentIndex + 1))}
        style={isLargeText ? styles.narrowButton : styles.wideButton}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ExamHeader title={attempt.title} deadline={attempt.deadline} />}
      footer={footer}
    >
      <ExamWarning deadline={attempt.deadline} />
      {!isKeyboardVisible && (
        <QuestionStrip
          answeredFlags={answeredFlags}
          currentIndex={currentIndex}
          onSelect={showQuestion}
          onShowAll={() => openSheet('overview')}
        />
      )}
      {question && <QuestionPage key={question.id} attempt={attempt} question={question} />}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        title={t(sheet.content === 'submit' ? 'exams.submit.title' : 'exams.taking.allQuestions')}
      >
        {sheet.content === 'submit' ? (
          <SubmitConfirmation
            answeredFlags={answeredFlags}
            onSubmit={submitAttempt}
            onSelect={showQuestion}
            onCancel={closeSheet}
          />
        ) : (
          <QuestionOverview
            answeredFlags={answeredFlags}
            currentIndex={currentIndex}
            onSelect={showQuestion}
            onSubmit={() => openSheet('submit')}
          />
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrowButton: { flex: 1 },
  wideButton: { flex: 2 },
});
