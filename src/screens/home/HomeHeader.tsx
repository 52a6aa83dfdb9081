import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeaderBar } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/spacing';
import { useSession } from '../../context/SessionContext';
import { useIsFamilySelected, useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { ChildSwitcher } from '../children/ChildSwitcher';
import { StudentAvatar } from '../children/StudentAvatar';
import { NotificationBell } from '../notifications/NotificationBell';

// In its own direction, a truncated name loses its end. The size limit is `StackHeader`'s.
const singleLineProps = { align: 'script', numberOfLines: 1, maxFontSizeMultiplier: 1.4 } as const;

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useSession().role === 'parent';
  const student = useSelectedStudent();
  const isFamily = useIsFamilySelected();
  const { formatDate, joinDetails } = useFormat();
  const { getTeacherLabel } = useStudentLabels();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  const title = isFamily ? t('family.title') : student.fullName;
  const subtitle = isFamily ? formatDate(student.today, 'full') : getTeacherLabel(student);
  const identity = (
    <>
      {isFamily ? (
        <IconTile icon="people" size={sizes.touchTarget} isRound />
      ) : (
        <StudentAvatar student={student} />
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText {...singleLineProps} role="heading" variant="heading" style={styles.text}>
            {title}
          </AppText>
          {isParent && <Icon name="chevron-down" size={16} />}
        </View>
        <AppText {...singleLineProps} variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </>
  );

  return (
    <HeaderBar>
      {isParent ? (
        <Touchable
          aria-label={t('children.switchChild', { name: joinDetails([title, subtitle]) })}
          onPress={() => setIsSwitcherOpen(true)}
          testID="home-child-switcher"
          style={styles.identity}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      <NotificationBell />
      <IconButton
        icon="settings-outline"
        accessibilityLabel={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      {isParent && (
        <ChildSwitcher
          isOpen={isSwitcherOpen}
          selectedStudentId={isFamily ? null : student.id}
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
