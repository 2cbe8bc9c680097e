import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import type { RidgeAngles } from '@/domain/ridge/directSun';
import { MAX_RIDGE_DEG } from '@/domain/ridge/ridgeAngle';
import type { SpotDetails, SpotFormValues } from '@/domain/spots/spotForm';

import { RidgeCalculatorSheet } from './RidgeCalculatorSheet';

interface RidgeAngleFieldProps {
  control: Control<SpotFormValues, unknown, SpotDetails>;
  name: keyof RidgeAngles;
  title: string;
  hint: string;
}

export function RidgeAngleField({ control, name, title, hint }: RidgeAngleFieldProps): ReactElement {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);

  return (
    <>
      <TextField
        label={`${title} (°)`}
        placeholder={`0–${MAX_RIDGE_DEG}`}
        inputMode="decimal"
        hint={hint}
        error={fieldState.error?.message}
        inputRef={registerInput}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        trailing={
          <IconButton
            icon="calculator-outline"
            label={`Work out the ${title.toLowerCase()}`}
            variant="plain"
            color="primary"
            onPress={() => setIsCalculatorOpen(true)}
          />
        }
      />
      {isCalculatorOpen && (
        <RidgeCalculatorSheet
          title={title}
          onApply={(angleDeg) => onChange(String(angleDeg))}
          onClose={() => setIsCalculatorOpen(false)}
        />
      )}
    </>
  );
}
