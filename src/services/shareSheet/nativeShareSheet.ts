import Share from 'react-native-share';
import { writeExportFile } from '../temporaryFiles/nativeTemporaryFiles';
import type { ShareSheet } from './ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareImage(base64) {
    await Share.open({
      url: await writeExportFile(base64),
      type: 'image/jpeg',
      failOnCancel: false,
    });
  },
};
