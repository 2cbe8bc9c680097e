// Runs on the in-memory native module that expo-file-system supplies for Jest.
import { Directory, File, Paths } from 'expo-file-system';

import { expoDirectoryPicker } from '../expoDirectoryPicker';

const VOLUME_URI = 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A';
const DOWNLOADS_URI = 'content://com.android.providers.downloads.documents/tree/msd%3A7';

function pickDirectory(directory) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return expoDirectoryPicker.pickDirectory();
}

function pickEmptyDirectory() {
  const directory = new Directory(Paths.cache, 'drive');
  directory.create({ overwrite: true });
  return pickDirectory(directory);
}

/** Lists a directory for which the Android module reports `entries` and `displayNames`. */
async function listAndroidDirectory(uri, entries, displayNames = []) {
  const directory = new Directory(uri);
  jest.spyOn(directory, 'list').mockReturnValue(entries);
  jest.spyOn(directory, 'info').mockReturnValue({ exists: true, files: displayNames });
  return (await pickDirectory(directory)).listEntries();
}

afterEach(() => jest.restoreAllMocks());

describe('expoDirectoryPicker', () => {
  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('resolves to null for %s', async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await expoDirectoryPicker.pickDirectory()).toBeNull();
  });

  it('rejects for any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('no activity found'));

    await expect(expoDirectoryPicker.pickDirectory()).rejects.toThrow('no activity found');
  });

  it('keeps the name of a copied file', async () => {
    const drive = await pickEmptyDirectory();
    const sourceFile = new File(Paths.cache, 'sunset.jpg');
    sourceFile.create({ overwrite: true });

    await drive.copyFileIn(sourceFile.uri);

    expect(drive.listEntries().files).toMatchObject([{ name: 'sunset.jpg' }]);
  });

  it('writes a JSON file that its listed URI reads back', async () => {
    const drive = await pickEmptyDirectory();

    drive.writeJsonFile('manifest.json', '{"name":"Graça"}');

    expect(await new File(drive.listEntries().files[0].uri).text()).toBe('{"name":"Graça"}');
  });

  it('deletes a subdirectory and keeps its sibling', async () => {
    const drive = await pickEmptyDirectory();
    drive.createDirectory('earlier-backup');

    drive.createDirectory('partial-backup').deleteDirectory();

    expect(drive.listEntries().directories).toMatchObject([{ name: 'earlier-backup' }]);
  });
});

describe('expoDirectoryPicker with Android content URIs', () => {
  it('decodes the name of a file and leaves its URI encoded', async () => {
    const uri = `${VOLUME_URI}/document/1A2B-3C4D%3AMy%20backups%2Flonglight-backup.json`;

    const { files } = await listAndroidDirectory(VOLUME_URI, [new File(uri)]);

    expect(files).toEqual([{ name: 'longlight-backup.json', uri }]);
  });

  it('omits the volume id from a name at the root of a volume', async () => {
    const entry = new Directory(`${VOLUME_URI}/document/1A2B-3C4D%3ALonglight%20backup%202027/`);

    const { directories } = await listAndroidDirectory(VOLUME_URI, [entry]);

    expect(directories).toMatchObject([{ name: 'Longlight backup 2027' }]);
  });

  it('uses the display name of a file in Downloads', async () => {
    const entry = new File(`${DOWNLOADS_URI}/document/msf%3A42`);

    const { files } = await listAndroidDirectory(DOWNLOADS_URI, [entry], ['longlight-backup.json']);

    expect(files).toMatchObject([{ name: 'longlight-backup.json' }]);
  });

  it('throws if a directory in Downloads changes between its two queries', async () => {
    const entry = new File(`${DOWNLOADS_URI}/document/msf%3A42`);

    await expect(listAndroidDirectory(DOWNLOADS_URI, [entry], ['a.jpg', 'b.jpg'])).rejects.toThrow(
      'displayNames.length must be 1, received 2',
    );
  });
});
