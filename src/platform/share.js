import Share from 'react-native-share';

export const share = {
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
  async shareText({ message }) {
    await Share.open({ message, failOnCancel: false });
  },
};
