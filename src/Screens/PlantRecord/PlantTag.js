import { useTranslation } from 'react-i18next';

import Tag from '../../Controls/Tag';

/** The one fact about a listed `plant` that most needs attention, or `fallbackLabel`. */
const PlantTag = ({ plant, fallbackLabel }) => {
  const { t } = useTranslation();

  if (plant.state === 'refused') {
    return <Tag tone="danger" label={t('records.refused')} />;
  }
  if (plant.state === 'draft') {
    return <Tag tone="warning" label={t('common.notFinished')} />;
  }
  const label = plant.collected ? t('records.collected') : fallbackLabel;
  return label ? <Tag label={label} /> : null;
};

export default PlantTag;
