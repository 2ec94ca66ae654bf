import { viewDocument } from '@react-native-documents/viewer';

import { openPdf } from './pdf-viewer';

jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));

describe('openPdf', () => {
  it('gives the viewer read access only', async () => {
    await openPdf('file:///Document.pdf');

    expect(viewDocument.mock.lastCall[0]).toMatchObject({ uri: 'file:///Document.pdf', grantPermissions: 'read' });
  });
});
