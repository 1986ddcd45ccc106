import { useTranslation } from 'react-i18next';

import useControllers from '../../Hooks/useControllers';
import Banner from '../Banner';

/** Explains a refused `permission` and links to the phone's settings. */
const PermissionBanner = ({ permission, icon }) => {
  const { t } = useTranslation();
  const { permissions } = useControllers();

  return (
    <Banner
      icon={icon}
      message={t(`media.denied.${permission}`)}
      actionLabel={t('common.openSettings')}
      onAction={permissions.openSettings}
    />
  );
};

export default PermissionBanner;
