import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../Controls/Banner';
import Card from '../../Controls/Card';
import Text from '../../Controls/Text';
import { isAnswered } from '../../Core/Forms/answerValues';
import useFormat from '../../Hooks/useFormat';
import useInterviewTitle from '../../Hooks/useInterviewTitle';
import useLabel from '../../Hooks/useLabel';
import useRefusalText from '../../Hooks/useRefusalText';
import { SPACING } from '../../Themes/metrics';
import ActionButtons from './ActionButtons';
import useSendActions from './useSendActions';

const RefusedAnswerCard = ({ answer, onCorrect, onDiscard }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { retryAnswer } = useSendActions();
  const getLabel = useLabel();
  const getInterviewTitle = useInterviewTitle();
  const getRefusalText = useRefusalText();
  const { id, question, value } = answer;
  const name = getLabel(question.label);

  const formatValue = () => {
    switch (question.type) {
      case 'bool':
        return value ? t('common.yes') : t('common.no');
      case 'date':
        return formatDate(value);
      case 'single':
      case 'multi':
        return question.options
          .filter(option => [value].flat().includes(option.id))
          .map(option => getLabel(option.label))
          .join(', ');
      default:
        return value;
    }
  };

  return (
    <Card tone="danger" style={styles.card}>
      <View style={styles.texts}>
        <Text variant="secondary" color="muted" numberOfLines={3}>
          {getInterviewTitle(answer)}
        </Text>
        <Text variant="bodyStrong">{name}</Text>
        <Text numberOfLines={6}>
          {isAnswered(value) ? `“${formatValue()}”` : t('toSend.noAnswer')}
        </Text>
      </View>
      <Banner tone="danger" message={getRefusalText(answer)} />
      <ActionButtons
        actions={[
          { title: t('toSend.correct'), onPress: () => onCorrect(answer) },
          { title: t('common.retry'), onPress: () => retryAnswer(id) },
          {
            title: t('toSend.discardAnswer'),
            variant: 'danger',
            onPress: () => onDiscard({ type: 'answer', id, name }),
          },
        ]}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + 2 },
  texts: { gap: 2 },
});

export default RefusedAnswerCard;
