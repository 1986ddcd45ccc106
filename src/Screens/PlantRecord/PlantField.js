import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import TextField from '../../Controls/TextField';
import useControllers from '../../Hooks/useControllers';
import { SPACING } from '../../Themes/metrics';

/**
 * The text field of the open plant's property `name`, with `children` below it.
 * `onActivate` receives the field's view when it gains the focus.
 */
const PlantField = ({ name, onActivate, children, ...fieldProps }) => {
  const { t } = useTranslation();
  const { plantEditor } = useControllers();
  const viewRef = useRef(null);
  const value = useSelector(state => state.plantEditor.plant?.[name] ?? '');

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <TextField
        label={t(`plant.fields.${name}`)}
        value={value}
        onChangeText={text => plantEditor.changePlant({ [name]: text })}
        onFocus={() => onActivate(viewRef.current)}
        onBlur={plantEditor.flushChanges}
        {...fieldProps}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});

export default PlantField;
