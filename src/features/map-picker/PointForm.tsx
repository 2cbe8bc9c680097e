import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { createFormResolver } from '@/components/createFormResolver';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { type Coordinates, formatCoordinates } from '@/domain/location/coordinates';
import { createPointFormSchema } from '@/domain/map/pointFormSchema';
import { useDependencies } from '@/state/AppContext';

interface PointFormProps {
  initialPoint: Coordinates | null;
  viewpoint: Coordinates | null;
  onConfirm(point: Coordinates): void;
  onShowOnMap(point: Coordinates): void;
}

export function PointForm({ initialPoint, viewpoint, onConfirm, onShowOnMap }: PointFormProps): ReactElement {
  const hasMap = useDependencies().MapView !== null;
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(createPointFormSchema(viewpoint)),
    defaultValues: { coordinates: initialPoint ? formatCoordinates(initialPoint) : '' },
  });
  const confirmPoint = handleSubmit(({ coordinates }) => onConfirm(coordinates));
  const showPoint = handleSubmit(({ coordinates }) => onShowOnMap(coordinates));

  return (
    <ScreenScrollView hasTextFields>
      <Card>
        {!hasMap && (
          <Notice
            icon="map-outline"
            message="This version of the app has no map, so type or paste the coordinates."
          />
        )}
        <FormTextField
          control={control}
          name="coordinates"
          label="Coordinates"
          placeholder="Latitude, longitude"
          hint="For example 38.716, −9.131. You can paste them from a maps app."
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => confirmPoint()}
        />
        <Button label="Use this point" onPress={confirmPoint} />
        {hasMap && <Button label="Show on the map" icon="map-outline" variant="tonal" onPress={showPoint} />}
      </Card>
    </ScreenScrollView>
  );
}
