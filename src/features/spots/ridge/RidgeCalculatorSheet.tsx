import { type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { createFormResolver } from '@/components/createFormResolver';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/sheet/Sheet';
import { createRidgeMeasurementsSchema, RIDGE_UNITS } from '@/domain/ridge/ridgeAngle';
import { useDiscardConfirmation } from '@/state/hooks/useDiscardConfirmation';
import { useUnitSystem } from '@/state/hooks/usePreferences';

interface RidgeCalculatorSheetProps {
  title: string;
  onApply(angleDeg: number): void;
  onClose(): void;
}

export function RidgeCalculatorSheet({ title, onApply, onClose }: RidgeCalculatorSheetProps): ReactElement {
  const unitSystem = useUnitSystem();
  const units = RIDGE_UNITS[unitSystem];
  const schema = useMemo(() => createRidgeMeasurementsSchema(unitSystem), [unitSystem]);
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(schema),
    defaultValues: { height: '', distance: '' },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);
  const preview = schema.safeParse(useWatch({ control })).data;

  const applyAngle = handleSubmit(({ angleDeg }) => {
    onApply(angleDeg);
    onClose();
  });

  return (
    <Sheet title={title} hasUnsavedChanges={formState.isDirty} onClose={() => confirmDiscard(onClose)}>
      <FormTextField
        control={control}
        name="height"
        label={`Height above you (${units.height})`}
        hint="The ridge’s elevation minus yours"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="distance"
        label={`Distance from you (${units.distance})`}
        hint="In a straight line on the map"
        inputMode="decimal"
      />
      <Button label={preview ? `Use ${preview.angleDeg}°` : 'Use this angle'} onPress={applyAngle} />
    </Sheet>
  );
}
