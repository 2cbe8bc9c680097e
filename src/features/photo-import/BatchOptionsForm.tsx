import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { BatchOptions } from '@/domain/photos/batchImport';
import { MAX_IMPORT_COUNT, type SourceFile } from '@/domain/photos/sourceFile';
import { formatCount } from '@/domain/units/formatMeasurement';

import { LocationChooser } from '../photo-editor/LocationChooser';
import { LocationField } from '../photo-editor/LocationField';
import { BatchKindField } from './BatchKindField';
import { BatchPreview } from './BatchPreview';

interface BatchOptionsFormProps {
  control: Control<BatchOptions>;
  files: readonly SourceFile[];
  onSubmit(): void;
}

export function BatchOptionsForm({ control, files, onSubmit }: BatchOptionsFormProps): ReactElement {
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: locationField } = useController({ control, name: 'location' });
  const [isChoosingLocation, setIsChoosingLocation] = useState(false);

  return (
    <>
      <ScreenScrollView hasTextFields>
        <BatchPreview files={files} />
        {files.length === MAX_IMPORT_COUNT && (
          <Notice
            icon="information-circle-outline"
            tone="primary"
            message={`Longlight imports ${MAX_IMPORT_COUNT} photos at a time. If you have more, add them afterwards.`}
          />
        )}
        <Card>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            placeholder="Name this set"
            hint="Each photo keeps its own time and camera details."
            returnKeyType="done"
          />
          <BatchKindField value={kindField.value} onChange={kindField.onChange} />
          <LocationField
            location={locationField.value}
            hint="Used for photos that don’t record their own."
            onPress={() => setIsChoosingLocation(true)}
          />
        </Card>
        <Button label={`Import ${formatCount(files.length, 'photo')}`} onPress={onSubmit} />
      </ScreenScrollView>
      {isChoosingLocation && (
        <LocationChooser
          location={locationField.value}
          onChange={locationField.onChange}
          onClose={() => setIsChoosingLocation(false)}
        />
      )}
    </>
  );
}
