import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSettings } from '@/shared/settings/app/use-settings';
import { Button } from '@/shared/ui/button';
import { Field } from '@/shared/ui/field';
import { COLUMN } from '@/shared/ui/theme';
import { Words } from '@/shared/ui/words';
import type { PracticeField } from './practice-field';
import { useSentence } from './use-sentence';

interface Props extends PracticeField {
  usesOwnBoard: boolean;
  hints: ReactNode;
  /** More buttons. */
  children: ReactNode;
}

/** The sentence, the field, and their buttons on the thumb's side. */
export function Exercise({ field, props, usesOwnBoard, hints, children }: Props): ReactElement {
  const [sentence, changeSentence] = useSentence();
  const hand = useSettings(({ record }) => record.hand);
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.fill} contentContainerStyle={styles.content}>
      <Words kind="quote" testID="sentence" aria-live="polite">
        {sentence}
      </Words>
      <Field
        // A field takes up another keyboard only when it gets the focus anew.
        key={String(usesOwnBoard)}
        multiline
        autoFocus={usesOwnBoard}
        showSoftInputOnFocus={!usesOwnBoard}
        aria-label="Practice text"
        placeholder="Type it here"
        style={styles.field}
        {...props}
      />
      {hints}
      <View style={[styles.buttons, { flexDirection: hand === 'right' ? 'row-reverse' : 'row' }]}>
        <Button label="New sentence" onPress={changeSentence} />
        <Button label="Clear" onPress={field.clear} />
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    padding: 16,
    paddingBottom: 10,
    gap: 10,
  },
  field: { flex: 1, minHeight: 72 },
  buttons: { flexWrap: 'wrap', gap: 8 },
});
