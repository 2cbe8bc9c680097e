import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { createFormResolver } from '@/components/createFormResolver';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/sheet/Sheet';
import { searchServerFormSchema } from '@/domain/settings/searchServerForm';
import { DEFAULT_SEARCH_SERVER_URL } from '@/domain/settings/settings';
import { useDiscardConfirmation } from '@/state/hooks/useDiscardConfirmation';
import { useSetting } from '@/state/hooks/usePreferences';

export function SearchServerSheet({ onClose }: { onClose(): void }): ReactElement {
  const [serverUrl, setServerUrl] = useSetting('searchServerUrl');
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(searchServerFormSchema),
    defaultValues: { serverUrl },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    setServerUrl(values.serverUrl);
    onClose();
  });

  return (
    <Sheet
      title="Search server"
      hasUnsavedChanges={formState.isDirty}
      onClose={() => confirmDiscard(onClose)}
    >
      <FormTextField
        control={control}
        name="serverUrl"
        label="Server address"
        hint="Any Nominatim server works. Leave it empty to use OpenStreetMap’s."
        placeholder={DEFAULT_SEARCH_SERVER_URL}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Save" onPress={submitForm} />
    </Sheet>
  );
}
