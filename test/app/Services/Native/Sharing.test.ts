import type { SharingService } from '../../../../App/Services/DeviceServices';
import { startPhone } from './fakePhone';

const FILE = { fileName: 'gts.csv', mimeType: 'text/csv', content: '\uFEFFBlüte' };

function loadAdapter(platform: 'ios' | 'android') {
  const native = {
    getConstants: () => ({}),
    isBase64File: async () => true,
    open: jest.fn().mockResolvedValue({ success: true, message: '' }),
  };
  const { PermissionsAndroid } = startPhone(platform, { RNShare: native });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const sharing: SharingService = require('../../../../App/Services/Native/Sharing').sharing;
  return { sharing, native };
}

test.each(['ios', 'android'] as const)('shares a named UTF-8 file on %s', async platform => {
  const { sharing, native } = loadAdapter(platform);

  await sharing.shareFile(FILE);

  expect(native.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:text/csv;base64,77u/QmzDvHRl'],
    filenames: ['gts.csv'],
    useInternalStorage: true,
  });
});

test('resolves when the user cancels', async () => {
  const { sharing, native } = loadAdapter('ios');
  native.open.mockResolvedValue({ success: false, message: '' });

  await expect(sharing.shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  const { sharing, native } = loadAdapter('android');
  native.open.mockRejectedValue(new Error('not_available'));

  await expect(sharing.shareFile(FILE)).rejects.toThrow('not_available');
});
