import { useTranslation } from 'react-i18next';

import ActionRow from '../../Controls/ActionRow';
import Icon from '../../Controls/Icon';
import Sheet from '../../Controls/Sheet';
import useSheetChoice from '../../Hooks/useSheetChoice';

/** Asks which project a new record belongs to. `onClose` receives its id, or null. */
const ProjectChoiceSheet = ({ projects, onClose }) => {
  const { t } = useTranslation();
  const { sheetRef, chooseValue, handleClose } = useSheetChoice(onClose);

  return (
    <Sheet
      ref={sheetRef}
      title={t('records.chooseProject')}
      onClose={handleClose}
    >
      {projects.map(project => (
        <ActionRow
          key={project.id}
          icon="account-group-outline"
          title={project.name}
          right={<Icon name="chevron-right" color="muted" />}
          onPress={() => chooseValue(project.id)}
        />
      ))}
    </Sheet>
  );
};

export default ProjectChoiceSheet;
