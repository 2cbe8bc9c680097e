import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';

import { FieldGroup } from './FieldGroup';
import { KIND_OPTIONS } from './kindOptions';
import type { PhotoFormControl } from './usePhotoForm';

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
