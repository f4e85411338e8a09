import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TARGET, useTheme } from './theme';

export interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text field that the browser or system is told not to remember. */
export function Field({ style, ...props }: FieldProps): ReactElement {
  const theme = useTheme();
  return (
    <TextInput
      autoComplete="off"
      placeholderTextColor={theme.quietInk}
      selectionColor={theme.accent}
      style={[
        styles.field,
        { color: theme.ink, backgroundColor: theme.paper, borderColor: theme.hairline, outlineColor: theme.accent },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: 14,
    paddingHorizontal: 14,
    paddingVertical: 11,
    fontSize: 18,
    textAlignVertical: 'top',
  },
});
