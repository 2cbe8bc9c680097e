import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import type { PhotoDraft } from '@/domain/photos/photoDraft';

import { FieldPair } from './FieldPair';
import { NOTATION_INPUT_PROPS } from './notationInputProps';
import type { PhotoFormControl } from './usePhotoForm';

interface CameraFieldsProps {
  control: PhotoFormControl;
  hints: PhotoDraft['hints'];
}

export function CameraFields({ control, hints }: CameraFieldsProps): ReactElement {
  const nameProps = { control, autoCorrect: false, returnKeyType: 'done' } as const;
  const numberProps = {
    control,
    keyboardType: 'decimal-pad',
    returnKeyType: 'done',
    selectTextOnFocus: true,
  } as const;
  return (
    <Card title="Camera details">
      <FormTextField {...nameProps} name="camera" label="Camera" placeholder="Make and model" />
      <FormTextField {...nameProps} name="lens" label="Lens" placeholder="e.g. 24-70mm f/2.8" />
      <FieldPair>
        <FormTextField
          {...numberProps}
          name="focalMm"
          label="Focal length"
          placeholder="e.g. 24"
          hint={hints.focalMm}
        />
        <FormTextField
          {...numberProps}
          name="aperture"
          label="Aperture"
          placeholder="e.g. 2.8"
          hint={hints.aperture}
        />
      </FieldPair>
      <FieldPair>
        <FormTextField
          {...NOTATION_INPUT_PROPS}
          control={control}
          name="shutter"
          label="Shutter"
          placeholder="e.g. 1/250"
        />
        <FormTextField {...numberProps} name="iso" label="ISO" placeholder="e.g. 400" hint={hints.iso} />
      </FieldPair>
    </Card>
  );
}
