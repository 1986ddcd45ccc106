import { useTranslation } from 'react-i18next';

import ActionRow from '../../../Controls/ActionRow';
import Sheet from '../../../Controls/Sheet';
import useSheetChoice from '../../../Hooks/useSheetChoice';

/** `onClose` receives the name of the sheet to open next, or null. */
const MenuSheet = ({ formTitle, hasSections, hasConsent, onClose }) => {
  const { t } = useTranslation();
  const { sheetRef, chooseValue, handleClose } = useSheetChoice(onClose);
  const entries = [
    hasSections && {
      name: 'sections',
      icon: 'format-list-bulleted',
      title: t('interview.sections.title'),
    },
    {
      name: 'recordings',
      icon: 'microphone-outline',
      title: t('interview.recordings.title'),
    },
    {
      name: 'photos',
      icon: 'camera-outline',
      title: t('interview.photos.title'),
    },
    {
      name: 'location',
      icon: 'map-marker-outline',
      title: t('interview.location.title'),
    },
    hasConsent && {
      name: 'consent',
      icon: 'handshake-outline',
      title: t('consent.title'),
    },
    {
      name: 'delete',
      icon: 'trash-can-outline',
      title: t('interview.menu.delete'),
      color: 'danger',
    },
  ];

  return (
    <Sheet
      ref={sheetRef}
      title={t('interview.menu.title')}
      subtitle={formTitle}
      onClose={handleClose}
    >
      {entries.filter(Boolean).map(({ name, ...rowProps }) => (
        <ActionRow key={name} {...rowProps} onPress={() => chooseValue(name)} />
      ))}
    </Sheet>
  );
};

export default MenuSheet;
