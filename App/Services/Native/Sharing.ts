import { Base64 } from 'js-base64';
import Share from 'react-native-share';

import type { SharingService } from '../DeviceServices';

export const sharing: SharingService = {
  async shareFile({ fileName, mimeType, content }) {
    await Share.open({
      // With `url` and `filename`, Android would append a second extension to the name.
      urls: [`data:${mimeType};base64,${Base64.encode(content)}`],
      filenames: [fileName],
      type: mimeType,
      // The library's FileProvider serves the internal cache, but not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
