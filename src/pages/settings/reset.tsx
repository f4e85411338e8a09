import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { resetSettings } from '@/shared/settings/app/use-settings';
import { Button } from '@/shared/ui/button';
import { COLUMN, GUTTER, useTheme } from '@/shared/ui/theme';
import { Words } from '@/shared/ui/words';

/** The confirmation is drawn here, since `Alert` does nothing on the web and would sit out of the thumb's reach. */
export function Reset(): ReactElement {
  const theme = useTheme();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const confirm = (): void => {
    close();
    void resetSettings();
  };
  return (
    <>
      <Button label="Reset to defaults" kind="danger" onPress={() => setAsking(true)} />
      <Modal transparent visible={isAsking} onRequestClose={close} supportedOrientations={['portrait', 'landscape']}>
        <SafeAreaView style={styles.shade}>
          <View style={[styles.sheet, { backgroundColor: theme.paper }]}>
            <Words kind="heading">Reset to defaults?</Words>
            <Words>
              The keyboard goes back to the one-thumb layout for the right hand, with no colors and no click.
            </Words>
            <Button label="Reset" kind="danger" onPress={confirm} />
            <Button label="Cancel" onPress={close} />
          </View>
        </SafeAreaView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', padding: 12, backgroundColor: '#000000a0' },
  sheet: { width: '100%', maxWidth: COLUMN, borderRadius: 28, padding: GUTTER, gap: 12 },
});
