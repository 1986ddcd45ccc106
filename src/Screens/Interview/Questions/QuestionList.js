import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../../Themes/metrics';
import LinkedPlants from '../LinkedPlants';
import Question from './Question';
import SectionHeading from './SectionHeading';

const getRowKey = row => row.question.id;
const getRowType = row => row.question.type;

// Leaves room for the error or the range below the focused field.
const AnswerScrollView = props => (
  <KeyboardAwareScrollView {...props} bottomOffset={56} />
);

/** The virtualised questions, each above its linked plants. The other `plants` come last. */
const QuestionList = ({
  ref,
  rows,
  plants,
  initialQuestionId,
  header,
  onFocusQuestion,
  onOpenPlant,
  onOpenPicker,
  onOpenSections,
}) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const findIndex = questionId =>
    rows.findIndex(row => row.question.id === questionId);
  const [initialIndex] = useState(() => findIndex(initialQuestionId));

  useImperativeHandle(ref, () => ({
    scrollToQuestion: questionId =>
      listRef.current.scrollToIndex({
        index: findIndex(questionId),
        animated: true,
      }),
  }));

  // The key stops a recycled cell from carrying one input's focus or text to another question.
  const renderRow = ({ item: { question, number, section } }) => (
    <View key={question.id} style={styles.row}>
      {section && <SectionHeading section={section} onPress={onOpenSections} />}
      <Question
        question={question}
        number={number}
        onFocus={onFocusQuestion}
        onOpenPicker={onOpenPicker}
      />
      <LinkedPlants
        plants={plants.filter(plant => plant.questionId === question.id)}
        onOpen={onOpenPlant}
      />
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      renderScrollComponent={AnswerScrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={
        <LinkedPlants
          title={t('interview.otherPlants')}
          plants={plants.filter(plant => findIndex(plant.questionId) === -1)}
          onOpen={onOpenPlant}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  row: { paddingBottom: SPACING.xs },
});

export default QuestionList;
