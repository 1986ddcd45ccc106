import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../Controls/ConfirmSheet';
import useControllers from '../../Hooks/useControllers';

/** `target` is `{type: answer | media | plant, id, name}`. */
const DiscardSheet = ({ target: { type, id, name }, onClose }) => {
  const { t } = useTranslation();
  const { outbox } = useControllers();

  const discardTarget = () =>
    type === 'answer' ? outbox.discardAnswer(id) : outbox.discardItem(type, id);

  return (
    <ConfirmSheet
      icon="trash-can-outline"
      title={t(`toSend.discard.${type}.title`)}
      message={t(`toSend.discard.${type}.message`, { name })}
      cancelLabel={t('toSend.discard.cancel')}
      actions={[{ label: t('toSend.discard.confirm'), onPress: discardTarget }]}
      onClose={onClose}
    />
  );
};

export default DiscardSheet;
