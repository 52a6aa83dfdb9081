import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { type LocalAttempt, MAX_TEXT_LENGTH } from '../../api/exams/localAttempt';
import type { Question } from '../../api/exams/types';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { spacing } from '../../config/spacing';
import { useExamSync } from '../../context/ExamSyncContext';
import { useFormat } from '../../hooks/useFormat';
import { getTextDirection } from '../../utils/bidi';
import { ChoiceList } from './ChoiceList';
import { SaveStatus } from './SaveStatus';

const LENGTH_HINT_THRESHOLD = 1800;

interface QuestionPageProps {
  attempt: LocalAttempt;
  question: Question;
}

export function QuestionPage({ attempt, question }: QuestionPageProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const examSync = useExamSync();
  const scrollViewRef = useRef<ScrollView>(null);
  const answer = attempt.answers[question.id] ?? [];
  const direction = getTextDirection(question.prompt);

  const setAnswer = (values: string[]) => examSync.setAnswer(attempt.id, question.id, values);

  // The field is at the end of the page, and the keyboard shrinks the page from below.
  useEffect(() => {
    const scrollToEnd = () => scrollViewRef.current?.scrollToEnd();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToEnd);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      <View style={styles.heading}>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            t('exams.taking.position', {
              number: attempt.questions.indexOf(question) + 1,
              questionCount: attempt.questions.length,
            }),
            t('exams.markCount', { count: question.points }),
            t(`exams.taking.instruction.${question.type}`),
          ])}
        </AppText>
        <AppText role="heading" variant="heading" direction={direction} style={styles.prompt}>
          {question.prompt}
        </AppText>
      </View>
      {question.type === 'text' ? (
        <TextAnswer text={answer[0] ?? ''} onChange={(text) => setAnswer(text ? [text] : [])} />
      ) : (
        <ChoiceList
          question={question}
          direction={direction}
          answer={answer}
          onChange={setAnswer}
        />
      )}
      <SaveStatus attempt={attempt} />
    </ScrollView>
  );
}

function TextAnswer({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const { t } = useTranslation();
  const hint = t('exams.taking.characterCount', {
    length: text.length,
    maxLength: MAX_TEXT_LENGTH,
  });
  return (
    <TextField
      label={t('exams.taking.answerLabel')}
      hint={text.length >= LENGTH_HINT_THRESHOLD ? hint : undefined}
      value={text}
      onChangeText={onChange}
      multiline
      maxLength={MAX_TEXT_LENGTH}
      // The answer is marked as typed, so the keyboard must not correct or suggest.
      autoCorrect={false}
      spellCheck={false}
      autoCapitalize="none"
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's padding, which puts the scroll indicator at the screen edge.
  page: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { gap: spacing.sm, padding: spacing.xs, paddingBottom: spacing.sm },
  prompt: { fontSize: 20, lineHeight: 30 },
  // Longer text scrolls inside the field, which then fits above the keyboard on a small phone.
  input: { maxHeight: 160 },
});
