import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PHOTO_KIND_LABELS, PHOTO_KINDS } from '@/domain/photos/photo';

import { FieldGroup } from './FieldGroup';
import type { PhotoFormControl } from './usePhotoForm';

const KIND_OPTIONS = PHOTO_KINDS.map((kind) => ({ value: kind, label: PHOTO_KIND_LABELS[kind] }));

export function DescriptionFields({ control }: { control: PhotoFormControl }): ReactElement {
  const { field: kindField } = useController({ control, name: 'kind' });
  return (
    <Card>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Name this sky"
        returnKeyType="done"
      />
      <FieldGroup label="Kind">
        <SegmentedControl
          label="Kind"
          options={KIND_OPTIONS}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </FieldGroup>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What do you want to remember?"
        multiline
      />
    </Card>
  );
}
