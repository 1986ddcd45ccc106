export const createFakeRecordingNotification = () => {
  let notification = null;
  const hide = async () => {
    notification = null;
  };

  return {
    show: async content => {
      notification = content;
    },
    hide,

    /** @returns {{title, body, channelName} | null} */
    getNotification: () => notification,
    handleProcessExit: hide,
  };
};
