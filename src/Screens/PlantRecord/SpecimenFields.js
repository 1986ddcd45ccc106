import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import SwitchRow from '../../Controls/SwitchRow';
import useControllers from '../../Hooks/useControllers';
import useLiveQuery from '../../Hooks/useLiveQuery';
import { SPACING } from '../../Themes/metrics';
import { CODE_INPUT_PROPS } from '../../Utils/inputProps';
import Chip from './Chip';
import ChipGroup from './ChipGroup';
import PlantField from './PlantField';

/** The "collected" switch, the permit number and the collection number, each with its suggestion. */
const SpecimenFields = ({ plant, permitInputRef, onActivateField }) => {
  const { t } = useTranslation();
  const { plantEditor } = useControllers();
  const hasPermitError = useSelector(state =>
    Boolean(state.plantEditor.errors.permitNumber),
  );
  const { data: suggestions } = useLiveQuery(
    ({ plants }) => plants.getSuggestions(plant.projectId),
    [plant.projectId],
  );
  const fieldProps = {
    ...CODE_INPUT_PROPS,
    readOnly: plant.isAcknowledged,
    onActivate: onActivateField,
  };

  const renderSuggestion = name => {
    const value = suggestions?.[name];
    if (!value || plant[name] || plant.isAcknowledged) {
      return null;
    }
    return (
      <ChipGroup>
        <Chip
          icon="history"
          label={t(`plant.suggestions.${name}`, { value })}
          onPress={() => plantEditor.changePlant({ [name]: value })}
        />
      </ChipGroup>
    );
  };

  return (
    <View>
      <SwitchRow
        label={t('plant.collected')}
        value={plant.collected}
        disabled={plant.isAcknowledged}
        onValueChange={collected => plantEditor.changePlant({ collected })}
      />
      <View style={styles.fields}>
        <PlantField
          {...fieldProps}
          ref={permitInputRef}
          name="permitNumber"
          error={hasPermitError ? t('plant.permitRequired') : undefined}
        >
          {renderSuggestion('permitNumber')}
        </PlantField>
        {plant.collected && (
          <PlantField {...fieldProps} name="collectionNumber">
            {renderSuggestion('collectionNumber')}
          </PlantField>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});

export default SpecimenFields;
