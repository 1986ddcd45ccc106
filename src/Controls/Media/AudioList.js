import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useControllers from '../../Hooks/useControllers';
import useFormat from '../../Hooks/useFormat';
import { SPACING } from '../../Themes/metrics';
import { joinDetails } from '../../Utils/formatters';
import Text from '../Text';
import AudioPlayer from './AudioPlayer';
import DeleteMediaSheet from './DeleteMediaSheet';

/** A player for each of `files`. Playback stops when the list unmounts. */
const AudioList = ({ files, isReadOnly, hasCaptions = false }) => {
  const { t } = useTranslation();
  const { playback } = useControllers();
  const { formatDateTime } = useFormat();
  const [fileToDelete, setFileToDelete] = useState(null);

  useEffect(
    () => () => {
      playback.stopPlayback();
    },
    [playback],
  );

  return (
    <>
      {files.map((file, index) => {
        const name = t(`media.name.${file.kind}`, { number: index + 1 });
        return (
          <View key={file.id} style={styles.file}>
            {hasCaptions && (
              <Text variant="secondaryStrong" color="muted">
                {joinDetails(name, formatDateTime(file.createdAt))}
              </Text>
            )}
            <AudioPlayer
              file={file}
              name={name}
              onDelete={isReadOnly ? undefined : () => setFileToDelete(file)}
            />
          </View>
        );
      })}
      {fileToDelete && (
        <DeleteMediaSheet
          file={fileToDelete}
          onClose={() => setFileToDelete(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  file: { gap: SPACING.xs },
});

export default AudioList;
