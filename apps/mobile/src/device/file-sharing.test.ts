import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharing } from './file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

describe('nativeFileSharing', () => {
  it('shares text as a file', async () => {
    await nativeFileSharing.shareText('transactions.csv', 'ラーメン');

    expect(await getSharedFile().text()).toBe('ラーメン');
  });

  it('shares a local file under the given name', async () => {
    const source = new File(Paths.document, 'download');
    source.write('bytes');

    await nativeFileSharing.shareFile('report.zip', source.uri);

    expect(getSharedFile()).toMatchObject({ name: 'report.zip', exists: true });
  });

  it('deletes the previously shared file', async () => {
    await nativeFileSharing.shareText('first.csv', 'text');
    const firstFile = getSharedFile();

    await nativeFileSharing.shareText('second.csv', 'text');

    expect(firstFile.exists).toBe(false);
  });
});
