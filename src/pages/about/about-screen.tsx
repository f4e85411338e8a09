import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { keyboardLink } from '@/shared/native/keyboard-link';
import { Row } from '@/shared/ui/row';
import { Screen } from '@/shared/ui/screen';
import { Words } from '@/shared/ui/words';
import { Credit } from './credit';
import { CREDITS } from './credits';

const STORED = [
  [
    'Your settings',
    `Layout, hand, Learning Colors and key click, and when you last chose the first two. ${
      keyboardLink ? 'In a folder that only this app and its keyboard can open.' : "In this app's own storage."
    }`,
  ],
  [
    'Changes made on the keyboard',
    "The hand and layout that you last chose with its keys. In the iOS keyboard's own folder.",
  ],
  [
    'Your place in this app',
    "Whether you finished Setup, the number of the last practice sentence, and when the app last saw the keyboard. In this app's own storage.",
  ],
];

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <Words kind="title">What you type stays yours</Words>
      <Words>
        One Hand Keyboard has no network connection, no analytics and no accounts, and never asks for Full Access.
        Suggestions are worked out on this device. Nothing you type is stored.
      </Words>
      <Words kind="heading">All that is stored</Words>
      {STORED.map(([what, where]) => (
        <Row key={what}>
          <Words kind="label">{what}</Words>
          <Words kind="note">{where}</Words>
        </Row>
      ))}
      <Words kind="heading">The word model</Words>
      <Words>It holds word counts, weighted and pruned, from these sources. Their text is not included.</Words>
      {CREDITS.map((group) => (
        <Credit key={group.licence} {...group} />
      ))}
      <Row>
        <Words kind="note">Version {Constants.expoConfig?.version}</Words>
      </Row>
    </Screen>
  );
}
