import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { shadows } from '../../config/colors';
import { radii, sizes, spacing } from '../../config/spacing';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { useTheme } from '../../hooks/useTheme';
import { ChildSwitcher } from './ChildSwitcher';
import { StudentAvatar } from './StudentAvatar';

export function ChildPill() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const student = useSelectedStudent();
  const label = useStudentLabels().getShortLabel(student);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('children.switchChild', { name: label })}
        onPress={() => setIsSwitcherOpen(true)}
        style={[styles.pill, { backgroundColor: colors.card }]}
      >
        <StudentAvatar student={student} size={30} />
        <AppText
          variant="caption"
          weight="medium"
          align="script"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      <ChildSwitcher
        isOpen={isSwitcherOpen}
        selectedStudentId={student.id}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 7,
    paddingEnd: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1, alignSelf: 'center' },
});
