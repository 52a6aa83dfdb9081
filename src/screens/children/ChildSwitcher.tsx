import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { AddChildForm } from './AddChildForm';
import { ChildRemovalList } from './ChildRemovalList';
import { ChildSelectionList } from './ChildSelectionList';

interface ChildSwitcherProps {
  isOpen: boolean;
  /** Null when the family overview is on screen. */
  selectedStudentId: string | null;
  onClose: () => void;
}

export function ChildSwitcher({ isOpen, selectedStudentId, onClose }: ChildSwitcherProps) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'select' | 'edit' | 'add'>('select');
  const showSelectionList = () => setMode('select');
  const closeSheet = () => {
    showSelectionList();
    onClose();
  };

  const headerActions = {
    select: <TextButton label={t('children.edit')} onPress={() => setMode('edit')} />,
    edit: <TextButton label={t('common.done')} onPress={showSelectionList} />,
    add: <TextButton label={t('common.cancel')} onPress={showSelectionList} />,
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(mode === 'add' ? 'children.addChild' : 'children.title')}
      headerAction={headerActions[mode]}
    >
      {mode === 'select' && (
        <>
          <ChildSelectionList selectedStudentId={selectedStudentId} onSelect={closeSheet} />
          <Button
            variant="secondary"
            icon="add"
            label={t('children.addChild')}
            onPress={() => setMode('add')}
          />
        </>
      )}
      {mode === 'edit' && <ChildRemovalList />}
      {mode === 'add' && <AddChildForm onAdded={showSelectionList} />}
    </Sheet>
  );
}
