import { useTranslation } from 'react-i18next';

import LocationRow from '../../../Controls/Media/LocationRow';
import Sheet from '../../../Controls/Sheet';
import PlantRecordSheet from '../../PlantRecord/PlantRecordSheet';
import AnswerSheet from './AnswerSheet';
import ConsentSheet from './ConsentSheet';
import DeleteSheet from './DeleteSheet';
import MenuSheet from './MenuSheet';
import PhotosSheet from './PhotosSheet';
import RecordingsSheet from './RecordingsSheet';
import SectionSheet from './SectionSheet';

/**
 * The one open sheet of an interview: `sheet` is `{name}`, with `question` or
 * `plantId` where it needs one. `onChange` receives the next sheet, or null.
 */
const InterviewSheet = ({
  sheet,
  owner,
  interview,
  formTitle,
  rows,
  recorder,
  media,
  onChange,
  onGoToQuestion,
}) => {
  const { t } = useTranslation();
  const isReadOnly = interview.isAcknowledged;
  const closeSheet = () => onChange(null);

  const closeSections = questionId => {
    closeSheet();
    if (questionId) {
      onGoToQuestion(questionId);
    }
  };

  switch (sheet.name) {
    case 'menu':
      return (
        <MenuSheet
          formTitle={formTitle}
          hasSections={rows.some(row => row.section)}
          hasConsent={Boolean(interview.consent)}
          onClose={name => onChange(name && { name })}
        />
      );
    case 'sections':
      return <SectionSheet rows={rows} onClose={closeSections} />;
    case 'answer':
      return <AnswerSheet question={sheet.question} onClose={closeSheet} />;
    case 'plant':
      return <PlantRecordSheet plantId={sheet.plantId} onClose={closeSheet} />;
    case 'recordings':
      return (
        <RecordingsSheet
          owner={owner}
          recorder={recorder}
          files={media.audioFiles}
          isReadOnly={isReadOnly}
          onClose={closeSheet}
        />
      );
    case 'photos':
      return (
        <PhotosSheet
          owner={owner}
          interview={interview}
          photos={media.photos}
          onClose={closeSheet}
        />
      );
    case 'location':
      return (
        <Sheet title={t('interview.location.title')} onClose={closeSheet}>
          <LocationRow
            owner={owner}
            position={interview}
            isDeclined={interview.consent?.location === false}
            isReadOnly={isReadOnly}
          />
        </Sheet>
      );
    case 'consent':
      return <ConsentSheet interview={interview} onClose={closeSheet} />;
    case 'delete':
      return <DeleteSheet interviewId={interview.id} onClose={closeSheet} />;
    default:
      throw new Error(`Unknown interview sheet name: ${sheet.name}`);
  }
};

export default InterviewSheet;
