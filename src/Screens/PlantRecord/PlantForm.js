import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '../../Controls/Banner';
import Button from '../../Controls/Button';
import LocationRow from '../../Controls/Media/LocationRow';
import PhotoGrid from '../../Controls/Media/PhotoGrid';
import StorageBanner from '../../Controls/Media/StorageBanner';
import SheetScrollView from '../../Controls/SheetScrollView';
import useControllers from '../../Hooks/useControllers';
import useOwner from '../../Hooks/useOwner';
import useOwnerMedia from '../../Hooks/useOwnerMedia';
import { SPACING } from '../../Themes/metrics';
import { TYPOGRAPHY } from '../../Themes/typography';
import NameSuggestions from './NameSuggestions';
import PlantField from './PlantField';
import SpecimenFields from './SpecimenFields';
import useActiveField from './useActiveField';
import UseCategories from './UseCategories';
import VoiceNotes from './VoiceNotes';

/** The fields of the open `plant`. `ref.current.revealPermitNumber()` shows the invalid one. */
const PlantForm = ({ ref, plant, shouldFocusName, onDelete }) => {
  const { t } = useTranslation();
  const { plantEditor } = useControllers();
  const owner = useOwner('plant', plant.id);
  const consent = useSelector(state => state.plantEditor.consent);
  const hasSaveFailed = useSelector(
    state => state.plantEditor.saveStatus === 'failed',
  );
  const { photos, audioFiles } = useOwnerMedia(owner);
  const { scrollViewRef, contentRef, activateField, revealField } =
    useActiveField();
  const notesInputRef = useRef(null);
  const permitInputRef = useRef(null);
  const [isNaming, setIsNaming] = useState(shouldFocusName);
  const isReadOnly = plant.isAcknowledged;

  useImperativeHandle(ref, () => ({
    revealPermitNumber: () => {
      permitInputRef.current.focus();
      scrollViewRef.current.scrollToEnd();
    },
  }));

  // Suggestions outlast the blur, since a tap on one blurs the field on some keyboards.
  const createFocusHandler = isNameField => fieldView => {
    setIsNaming(isNameField);
    activateField(fieldView);
  };
  const selectName = localName => {
    plantEditor.changePlant({ localName });
    notesInputRef.current.focus();
  };

  return (
    <SheetScrollView ref={scrollViewRef} onLayout={revealField}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {isReadOnly && (
          <Banner
            tone="info"
            icon="cloud-check-outline"
            message={t('plant.readOnly')}
          />
        )}
        <StorageBanner
          hasSaveFailed={hasSaveFailed}
          onRetrySave={plantEditor.flushChanges}
        />
        {consent?.photos === false ? (
          <Banner
            tone="neutral"
            icon="camera-off-outline"
            message={t('media.declined.photos')}
          />
        ) : (
          <PhotoGrid owner={owner} photos={photos} isReadOnly={isReadOnly} />
        )}
        <PlantField
          name="localName"
          autoFocus={shouldFocusName}
          enterKeyHint="next"
          submitBehavior="submit"
          readOnly={isReadOnly}
          inputStyle={styles.name}
          onActivate={createFocusHandler(true)}
          onSubmitEditing={() => notesInputRef.current.focus()}
        >
          {isNaming && !isReadOnly && (
            <NameSuggestions text={plant.localName} onSelect={selectName} />
          )}
        </PlantField>
        <PlantField
          ref={notesInputRef}
          name="notes"
          multiline
          readOnly={isReadOnly}
          inputStyle={styles.notes}
          onActivate={createFocusHandler(false)}
        >
          <UseCategories
            selectedIds={plant.useCategoryIds}
            isReadOnly={isReadOnly}
          />
        </PlantField>
        <View style={styles.captures}>
          <VoiceNotes
            owner={owner}
            files={audioFiles}
            isDeclined={consent?.audio === false}
            isReadOnly={isReadOnly}
          />
          <LocationRow
            owner={owner}
            position={plant}
            isDeclined={consent?.location === false}
            isReadOnly={isReadOnly}
          />
          <SpecimenFields
            plant={plant}
            permitInputRef={permitInputRef}
            onActivateField={createFocusHandler(false)}
          />
        </View>
        <Button
          variant="danger"
          icon="trash-can-outline"
          title={t('plant.delete.action')}
          onPress={onDelete}
        />
      </View>
    </SheetScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  name: {
    fontFamily: TYPOGRAPHY.plantName.fontFamily,
    fontSize: TYPOGRAPHY.plantName.fontSize,
  },
  notes: { minHeight: 72 },
  captures: { gap: SPACING.sm },
});

export default PlantForm;
