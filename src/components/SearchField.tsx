import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** A search or filter field with a button that clears it. */
export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      icon="search-outline"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            variant="plain"
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
