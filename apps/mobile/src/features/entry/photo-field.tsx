import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { Photo } from '../../device/photo-compressor';
import { Icon, IconButton, ListRow, RowGroup, Sheet, useSheet } from '../../ui';
import { PhotoCard, StoredPhotoCard } from '../attachments/photo-card';
import { pickPhotos, takePhoto } from '../attachments/pick-photos';
import type { FileReference } from '../attachments/use-file-uri';

/** A photo that was just picked, one that the device or the server already has, or a stored PDF. */
export type EntryPhoto = ({ kind: 'new' } & Photo) | ({ kind: 'stored' } & FileReference) | { kind: 'pdf' };

type PhotoFieldProps = { photo: EntryPhoto | null; onChange: (photo: EntryPhoto | null) => void };

export function PhotoField({ photo, onChange }: PhotoFieldProps): ReactNode {
  const { openSheet, control } = useSheet();

  async function attachPhoto(selection: Promise<Photo[]>): Promise<void> {
    const [newPhoto] = await selection;
    if (newPhoto) {
      onChange({ kind: 'new', ...newPhoto });
      control.onClose();
    }
  }

  function removePhoto(): void {
    onChange(null);
    control.onClose();
  }

  return (
    <>
      <IconButton
        icon={Paperclip}
        label={photo ? 'Change attachment' : 'Attach a photo'}
        isActive={photo !== null}
        onPress={openSheet}
      />
      <Sheet title="Attachment" {...control}>
        {photo?.kind === 'new' && <PhotoCard uri={photo.uri} />}
        {photo?.kind === 'stored' && <StoredPhotoCard reference={photo} />}
        <RowGroup>
          <ListRow
            leading={<Icon icon={Camera} color="primary" />}
            title="Take a photo"
            onPress={() => void attachPhoto(takePhoto())}
          />
          <ListRow
            leading={<Icon icon={Images} color="primary" />}
            title="Choose from gallery"
            onPress={() => void attachPhoto(pickPhotos(1))}
          />
          {photo && (
            <ListRow
              leading={<Icon icon={Trash} color="danger" />}
              title={photo.kind === 'pdf' ? 'Remove PDF' : 'Remove photo'}
              titleColor="danger"
              onPress={removePhoto}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}
