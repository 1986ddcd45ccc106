import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../Controls/Banner';
import ProgressBar from '../../Controls/ProgressBar';
import Text from '../../Controls/Text';
import useFormat from '../../Hooks/useFormat';
import useRefusalText from '../../Hooks/useRefusalText';
import ActionButtons from './ActionButtons';
import IconLine from './IconLine';
import SizeLine from './SizeLine';
import useSendActions from './useSendActions';

const ICONS = {
  audio: 'microphone-outline',
  voiceNote: 'microphone-message',
  photo: 'image-outline',
};

const MediaFileRow = ({ mediaFile, photoNumber, onDiscard }) => {
  const { t } = useTranslation();
  const { formatBytes, formatByteProgress, formatDuration } = useFormat();
  const { retryItem } = useSendActions();
  const getRefusalText = useRefusalText();
  const { id, kind, bytes, uploadedBytes, refusal } = mediaFile;
  const activeSentBytes = useSelector(({ sync }) =>
    sync.activeItem?.id === id ? sync.activeItem.sentBytes : null,
  );

  const name = t(`toSend.media.${kind}`, {
    number: photoNumber,
    duration: formatDuration(mediaFile.durationS),
  });
  const sentBytes = Math.min(activeSentBytes ?? uploadedBytes, bytes);
  const hasProgress =
    !refusal && (activeSentBytes !== null || uploadedBytes > 0);

  return (
    <>
      <IconLine icon={ICONS[kind]}>
        <SizeLine
          size={
            hasProgress
              ? formatByteProgress(sentBytes, bytes)
              : formatBytes(bytes)
          }
        >
          <Text variant="secondary">{name}</Text>
        </SizeLine>
        {hasProgress && (
          <ProgressBar label={name} progress={sentBytes / Math.max(bytes, 1)} />
        )}
      </IconLine>
      {refusal && (
        <>
          <Banner tone="danger" message={getRefusalText(refusal)} />
          <ActionButtons
            actions={[
              {
                title: t('common.retry'),
                onPress: () => retryItem('media', id),
              },
              {
                title: t('toSend.discardItem'),
                variant: 'danger',
                onPress: () => onDiscard({ type: 'media', id, name }),
              },
            ]}
          />
        </>
      )}
    </>
  );
};

export default MediaFileRow;
