import { createRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { createStore, useStore } from 'zustand';
import { applyEdit } from '@/shared/keyboard/editing/field-text';
import type { PracticeField } from './practice-field';

function createField() {
  const ref = createRef<TextInput>();
  const store = createStore(() => ({ value: '', selection: { start: 0, end: 0 } }));
  let isApplying = false;
  const field: PracticeField['field'] = {
    read() {
      const { value, selection } = store.getState();
      return {
        before: value.slice(0, selection.start),
        selected: value.slice(selection.start, selection.end),
        after: value.slice(selection.end),
      };
    },
    apply(edits) {
      const { before, after } = edits.reduce(applyEdit, field.read());
      isApplying = true;
      store.setState({ value: before + after, selection: { start: before.length, end: before.length } });
      isApplying = false;
      ref.current?.focus();
    },
    watch: (onChange) => store.subscribe(() => isApplying || onChange()),
    clear: () => store.setState(store.getInitialState()),
  };
  return { ref, store, field };
}

/** On a phone the field is controlled, since that is the only way to set its text and cursor. */
export function usePracticeField(): PracticeField {
  const [{ ref, store, field }] = useState(createField);
  return {
    field,
    props: {
      ref,
      ...useStore(store),
      onChangeText: (value) => store.setState({ value }),
      onSelectionChange: ({ nativeEvent }) => store.setState({ selection: nativeEvent.selection }),
    },
  };
}
